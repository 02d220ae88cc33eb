import { formatNutrient, NUTRIENT_NAMES, type Nutrients, OPTIONAL_NUTRIENTS } from '@mesura/domain/nutrients';
import { View } from 'react-native';
import { AppText, LabelledValue } from '..';
import { useLanguage, useTranslation } from '../../i18n/LanguageProvider';
import { styles } from './styles';

const LISTED_NUTRIENTS = ['kcal', ...OPTIONAL_NUTRIENTS] as const;

export function NutrientGrid({ nutrients }: { nutrients: Nutrients }) {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <>
      <View style={styles.nutrientGrid}>
        {LISTED_NUTRIENTS.map((nutrient) => (
          <View key={nutrient} style={styles.nutrientCell}>
            <LabelledValue
              label={NUTRIENT_NAMES[nutrient][language]}
              value={formatNutrient(nutrient, nutrients[nutrient], language)}
            />
          </View>
        ))}
      </View>
      <AppText variant="caption" color="muted">
        {t('diary.unknownNutrientsHint')}
      </AppText>
    </>
  );
}
