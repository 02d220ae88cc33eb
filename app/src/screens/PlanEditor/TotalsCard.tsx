import { NUTRIENT_NAMES } from '@mesura/domain/nutrients';
import { describeTargetMiss, listTargetMisses, listUnknownMacros, type Menu, sumServings } from '@mesura/domain/plans';
import { View } from 'react-native';
import { AppText, Button, Pill } from '../../components';
import { IntakeCard } from '../../components/food/IntakeCard';
import { layoutStyles } from '../../constants/layoutStyles';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import { useLanguage, useTranslation } from '../../i18n/LanguageProvider';
import { useEditor } from './editorContext';

export function TotalsCard({ menu, onEditTarget }: { menu: Menu; onEditTarget(): void }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const guardWrite = useWriteGuard();
  const { target } = useEditor();
  const misses = target && menu.items.length > 0 ? listTargetMisses(menu, target) : undefined;
  const unknownNames = listUnknownMacros(menu).map((name) => NUTRIENT_NAMES[name][language].toLowerCase());
  return (
    <IntakeCard totals={sumServings(menu.items)} target={target}>
      {misses && (
        <View style={layoutStyles.wrappingRow}>
          {misses.length === 0 && <Pill tone="accent" icon="check" label={t('planEditor.onTarget')} />}
          {misses.map((miss) => (
            <Pill key={miss.nutrient} tone="warning" label={describeTargetMiss(miss, language)} />
          ))}
        </View>
      )}
      {unknownNames.length > 0 && (
        <AppText variant="caption" color="warning">
          {t('planEditor.unknownMacros', { names: unknownNames.join(', ') })}
        </AppText>
      )}
      <Button
        variant="secondary"
        icon="bullseye-arrow"
        label={t(target ? 'targets.change' : 'targets.set')}
        {...guardWrite(onEditTarget)}
      />
    </IntakeCard>
  );
}
