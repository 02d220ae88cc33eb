import { createWaterEntry, type DiaryDay, formatWaterVolume, WATER_GLASS_ML } from '@mesura/domain/diary';
import { View } from 'react-native';
import { AppText, Card, Icon, IconButton } from '../../components';
import { layoutStyles } from '../../constants/layoutStyles';
import { colors } from '../../constants/theme';
import { useDiaryActions } from '../../hooks/useDiary';
import { useLanguage, useTranslation } from '../../i18n/LanguageProvider';
import { styles } from './styles';

export function WaterCard({ day }: { day: DiaryDay }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { addEntries, deleteEntries } = useDiaryActions();
  return (
    <Card tone="info" style={styles.waterCard}>
      <Icon name="cup-water" size={22} color={colors.info} />
      <View style={layoutStyles.fill}>
        <AppText role="heading" variant="strong">
          {t('diary.water')}
        </AppText>
        <AppText variant="caption" color="muted">
          {t('diary.glassSize', { millilitres: WATER_GLASS_ML })}
        </AppText>
      </View>
      <View style={styles.waterControls}>
        <IconButton
          icon="minus"
          label={t('diary.removeWater')}
          disabled={day.waterEntries.length === 0}
          onPress={() => deleteEntries(day.waterEntries.slice(-1))}
        />
        <AppText variant="strong" aria-live="polite">
          {formatWaterVolume(day.waterMl, language)}
        </AppText>
        <IconButton
          icon="plus"
          color={colors.info}
          label={t('diary.addWater')}
          onPress={() => addEntries([createWaterEntry(day.date, t('diary.water'))])}
        />
      </View>
    </Card>
  );
}
