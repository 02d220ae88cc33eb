import { isPortionUnit, type Measure, type PortionUnit } from '../src/foods/portionUnits';
import { roundHalfUp } from '../src/numbers/roundHalfUp';

const UNITS_BY_USDA_NAME: Record<string, PortionUnit> = {
  'fl oz': 'fluidOunce',
  'nlea serving': 'serving',
  each: 'piece',
  item: 'whole',
  lb: 'pound',
  oz: 'ounce',
  portion: 'serving',
  tablespoon: 'tbsp',
  teaspoon: 'tsp',
  unit: 'whole',
};

function findUnit(usdaName: string): PortionUnit | undefined {
  const singular = usdaName.toLowerCase().replace(/(?<!s)s$/, '');
  return isPortionUnit(singular) ? singular : UNITS_BY_USDA_NAME[singular];
}

/** Converts a household measure such as ".5 cup, chopped" to the weight of one unit. */
export function parseUsdaMeasure(grams: number, description: string): Measure | undefined {
  const [, quantity, unitName = '', detail = ''] =
    /^([\d.]+) +(fl oz|NLEA serving|[^\s,]+)(.*)/i.exec(description) ?? [];
  if (!(grams > 0 && Number(quantity) > 0)) return undefined;

  const unit = findUnit(unitName);
  const unitGrams = roundHalfUp(grams / Number(quantity), 2);
  const qualifier = (unit ? detail : unitName + detail)
    .replace(/[\s,]*\(/g, ', ')
    .replace(/\)|^[\s,]+/g, '')
    .replace(/\s+/g, ' ')
    .trim();
  return qualifier ? [unit ?? 'whole', unitGrams, qualifier] : [unit ?? 'whole', unitGrams];
}
