import type { PatientAttention } from '@mesura/domain/attention';
import { View } from 'react-native';
import { AppText, Avatar, Card, EmptyState, Icon, LongList, Touchable, useBottomPadding } from '../../components';
import { layoutStyles } from '../../constants/layoutStyles';
import { useTranslation } from '../../i18n/LanguageProvider';
import { useOpenPatient } from '../../navigation/useOpenPatient';
import { getAttentionTone } from './reasonAppearances';
import { ReasonList } from './ReasonList';
import { styles } from './styles';
import { useReasonActions } from './useReasonActions';
import { useReasonTexts } from './useReasonTexts';

interface AttentionListProps {
  patients: { id: string; name: string; attention: PatientAttention }[];
  columnCount?: number;
}

export function AttentionList({ patients, columnCount = 1 }: AttentionListProps) {
  const { t } = useTranslation();
  const texts = useReasonTexts();
  const actions = useReasonActions();
  const openPatient = useOpenPatient();
  const bottomPadding = useBottomPadding();
  return (
    <View style={styles.list}>
      <LongList
        key={columnCount}
        masonry
        numColumns={columnCount}
        data={patients}
        keyExtractor={({ id }) => id}
        renderItem={({ item: { id, name, attention } }) => (
          <Card tone={getAttentionTone(attention)} style={[styles.card, styles.listCard]}>
            <Touchable onPress={() => openPatient(id)} style={styles.patient}>
              <Avatar name={name} />
              <AppText variant="strong" style={layoutStyles.fill}>
                {name}
              </AppText>
              <Icon name="chevron-right" />
            </Touchable>
            <ReasonList attention={attention} texts={texts} actions={actions} />
          </Card>
        )}
        ListEmptyComponent={
          <EmptyState icon="check-all" title={t('attention.emptyTitle')} message={t('attention.emptyMessage')} />
        }
        contentContainerStyle={bottomPadding}
      />
      {actions.bookingSheet}
    </View>
  );
}
