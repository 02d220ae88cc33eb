import { isPortionUnit, type Measure, type PortionUnit } from '../src/foods/portionUnits';
import { roundHalfUp } from '../src/numbers/roundHalfUp';

const GRAMS_PER_OUNCE = 28.35;

/** Captures the quantity, the unit and the detail up to any parenthesis. */
const MEASURE_PATTERN = /^([\d.]+) +(fl oz|NLEA serving|[^\s,(]+)([^(]*)/i;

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

interface UsdaMeasure {
  grams: number;
  description: string;
}

function findUnit(usdaName: string): PortionUnit | undefined {
  const singular = usdaName.toLowerCase().replace(/(?<!s)s$/, '');
  return isPortionUnit(singular) ? singular : UNITS_BY_USDA_NAME[singular];
}

function parseMeasure({ grams, description }: UsdaMeasure): Measure | undefined {
  const [, quantity, unitName = '', detail = ''] = MEASURE_PATTERN.exec(description) ?? [];
  // A yield, as in "yield from 1 lb raw meat", is not something that a person serves.
  if (!(grams > 0 && Number(quantity) > 0) || description.includes('yield')) return undefined;

  const unit = findUnit(unitName);
  const unitGrams = unit === 'ounce' ? GRAMS_PER_OUNCE : roundHalfUp(grams / Number(quantity), 2);
  const qualifier = (unit ? detail : unitName + detail).replace(/^[\s,]+|[\s,]+$/g, '').replace(/\s+/g, ' ');
  return qualifier ? [unit ?? 'whole', unitGrams, qualifier] : [unit ?? 'whole', unitGrams];
}

/** Converts household measures such as ".5 cup, chopped" to the weight of one unit, keeping the first of each name. */
export function parseUsdaMeasures(usdaMeasures: UsdaMeasure[]): Measure[] {
  const measures = usdaMeasures.map(parseMeasure).filter((measure) => measure !== undefined);
  return measures.filter(
    ([unit, , qualifier], index) =>
      index === measures.findIndex((other) => other[0] === unit && other[2] === qualifier),
  );
}
