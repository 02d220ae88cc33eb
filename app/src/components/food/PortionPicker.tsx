import { calculatePortionGrams, formatHouseholdQuantity, stepPortionGrams } from '@mesura/domain/diary';
import type { Portion } from '@mesura/domain/foods';
import { formatShortNumber } from '@mesura/domain/numbers';
import { ChipGroup, FieldFrame } from '..';
import { useLanguage, useTranslation } from '../../i18n/LanguageProvider';
import { Stepper } from './Stepper';

interface PortionPickerProps {
  portions: Portion[];
  portion: Portion;
  grams: number;
  onChange(portion: Portion, grams: number): void;
}

export function PortionPicker({ portions, portion, grams, onChange }: PortionPickerProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const options = portions.map((option, index) => ({
    value: index,
    label: `${option.name[language]} (${formatShortNumber(option.grams, language)} g)`,
  }));
  const selectedIndex = portions.findIndex(
    (option) => option.name.en === portion.name.en && option.grams === portion.grams,
  );
  const quantityText =
    formatHouseholdQuantity({ grams, portion }, language) ??
    `${formatShortNumber(grams / portion.grams, language, 2)} ${portion.pluralName[language]}`;

  function selectPortion(index: number) {
    const selectedPortion = portions[index] ?? portion;
    onChange(selectedPortion, calculatePortionGrams(selectedPortion, 1));
  }

  function stepQuantity(direction: 1 | -1) {
    onChange(portion, stepPortionGrams(portion, grams, direction));
  }

  return (
    <FieldFrame label={t('foods.portion')}>
      {options.length > 1 && (
        <ChipGroup label={t('foods.portion')} options={options} value={selectedIndex} onChange={selectPortion} />
      )}
      <Stepper
        text={quantityText}
        decrement={{
          icon: 'minus',
          label: t('foods.less'),
          disabled: stepPortionGrams(portion, grams, -1) >= grams,
          onPress: () => stepQuantity(-1),
        }}
        increment={{ icon: 'plus', label: t('foods.more'), onPress: () => stepQuantity(1) }}
      />
    </FieldFrame>
  );
}
