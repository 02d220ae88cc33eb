import type { Language } from '../language';
import type { Portion } from './food';

type UnitDefinition = Record<Language, [singular: string, plural: string]> & Pick<Portion, 'step'>;

/** Units that share a name differ in their translation or their step: a `whole` can be halved, a `piece` cannot. */
const PORTION_UNITS = {
  bag: { en: ['bag', 'bags'], es: ['bolsa', 'bolsas'], step: 0.5 },
  ball: { en: ['ball', 'balls'], es: ['bola', 'bolas'], step: 0.5 },
  bar: { en: ['bar', 'bars'], es: ['barrita', 'barritas'], step: 0.5 },
  biscuit: { en: ['biscuit', 'biscuits'], es: ['galleta', 'galletas'], step: 1 },
  bottle: { en: ['bottle', 'bottles'], es: ['botella', 'botellas'], step: 0.5 },
  bowl: { en: ['bowl', 'bowls'], es: ['tazón', 'tazones'], step: 0.5 },
  breast: { en: ['breast', 'breasts'], es: ['pechuga', 'pechugas'], step: 0.5 },
  can: { en: ['can', 'cans'], es: ['lata', 'latas'], step: 0.5 },
  chop: { en: ['chop', 'chops'], es: ['chuleta', 'chuletas'], step: 0.5 },
  chunk: { en: ['piece', 'pieces'], es: ['trozo', 'trozos'], step: 0.5 },
  clove: { en: ['clove', 'cloves'], es: ['diente', 'dientes'], step: 1 },
  cone: { en: ['cone', 'cones'], es: ['cono', 'conos'], step: 1 },
  container: { en: ['container', 'containers'], es: ['envase', 'envases'], step: 0.5 },
  cookie: { en: ['cookie', 'cookies'], es: ['galleta', 'galletas'], step: 1 },
  cracker: { en: ['cracker', 'crackers'], es: ['galleta', 'galletas'], step: 1 },
  cube: { en: ['cube', 'cubes'], es: ['cubito', 'cubitos'], step: 1 },
  cup: { en: ['cup', 'cups'], es: ['taza', 'tazas'], step: 0.25 },
  ear: { en: ['ear', 'ears'], es: ['mazorca', 'mazorcas'], step: 0.5 },
  egg: { en: ['egg', 'eggs'], es: ['huevo', 'huevos'], step: 1 },
  fillet: { en: ['fillet', 'fillets'], es: ['filete', 'filetes'], step: 0.5 },
  fluidOunce: { en: ['fl oz', 'fl oz'], es: ['onza líquida', 'onzas líquidas'], step: 1 },
  glass: { en: ['glass', 'glasses'], es: ['vaso', 'vasos'], step: 0.5 },
  half: { en: ['half', 'halves'], es: ['mitad', 'mitades'], step: 0.5 },
  handful: { en: ['handful', 'handfuls'], es: ['puñado', 'puñados'], step: 0.5 },
  iceCreamScoop: { en: ['scoop', 'scoops'], es: ['bola', 'bolas'], step: 1 },
  large: { en: ['large', 'large'], es: ['unidad grande', 'unidades grandes'], step: 0.5 },
  largeCup: { en: ['large cup', 'large cups'], es: ['vaso grande', 'vasos grandes'], step: 0.5 },
  leaf: { en: ['leaf', 'leaves'], es: ['hoja', 'hojas'], step: 1 },
  medium: { en: ['medium', 'medium'], es: ['unidad mediana', 'unidades medianas'], step: 0.5 },
  mug: { en: ['cup', 'cups'], es: ['taza', 'tazas'], step: 0.5 },
  ounce: { en: ['oz', 'oz'], es: ['onza', 'onzas'], step: 0.5 },
  package: { en: ['package', 'packages'], es: ['paquete', 'paquetes'], step: 0.5 },
  packet: { en: ['packet', 'packets'], es: ['sobre', 'sobres'], step: 1 },
  piece: { en: ['piece', 'pieces'], es: ['unidad', 'unidades'], step: 1 },
  pinch: { en: ['pinch', 'pinches'], es: ['pizca', 'pizcas'], step: 1 },
  pint: { en: ['pint', 'pints'], es: ['pinta', 'pintas'], step: 0.5 },
  plate: { en: ['plate', 'plates'], es: ['plato', 'platos'], step: 0.25 },
  pound: { en: ['lb', 'lb'], es: ['libra', 'libras'], step: 0.25 },
  round: { en: ['slice', 'slices'], es: ['rodaja', 'rodajas'], step: 1 },
  sandwich: { en: ['sandwich', 'sandwiches'], es: ['unidad', 'unidades'], step: 0.5 },
  scoop: { en: ['scoop', 'scoops'], es: ['medida', 'medidas'], step: 0.5 },
  serving: { en: ['serving', 'servings'], es: ['porción', 'porciones'], step: 0.25 },
  sheet: { en: ['sheet', 'sheets'], es: ['lámina', 'láminas'], step: 1 },
  shot: { en: ['shot', 'shots'], es: ['trago', 'tragos'], step: 1 },
  slice: { en: ['slice', 'slices'], es: ['rebanada', 'rebanadas'], step: 1 },
  small: { en: ['small', 'small'], es: ['unidad pequeña', 'unidades pequeñas'], step: 1 },
  smallCup: { en: ['small cup', 'small cups'], es: ['tacita', 'tacitas'], step: 1 },
  square: { en: ['square', 'squares'], es: ['cuadrito', 'cuadritos'], step: 1 },
  stalk: { en: ['stalk', 'stalks'], es: ['tallo', 'tallos'], step: 1 },
  steak: { en: ['steak', 'steaks'], es: ['filete', 'filetes'], step: 0.5 },
  tbsp: { en: ['tbsp', 'tbsp'], es: ['cucharada', 'cucharadas'], step: 0.5 },
  thinSlice: { en: ['slice', 'slices'], es: ['loncha', 'lonchas'], step: 1 },
  tsp: { en: ['tsp', 'tsp'], es: ['cucharadita', 'cucharaditas'], step: 0.5 },
  wedge: { en: ['slice', 'slices'], es: ['porción', 'porciones'], step: 0.5 },
  whole: { en: ['piece', 'pieces'], es: ['unidad', 'unidades'], step: 0.5 },
  wineGlass: { en: ['glass', 'glasses'], es: ['copa', 'copas'], step: 0.5 },
} satisfies Record<string, UnitDefinition>;

export type PortionUnit = keyof typeof PORTION_UNITS;

/** The stored form of a portion. `qualifier` is USDA's untranslated detail, such as "chopped". */
export type Measure = [unit: PortionUnit, grams: number, qualifier?: string];

export function isPortionUnit(text: string): text is PortionUnit {
  return Object.hasOwn(PORTION_UNITS, text);
}

export function createPortion([unit, grams, qualifier]: Measure): Portion {
  const { en, es, step } = PORTION_UNITS[unit];
  const suffix = qualifier ? ` (${qualifier})` : '';
  return {
    name: { en: en[0] + suffix, es: es[0] + suffix },
    pluralName: { en: en[1] + suffix, es: es[1] + suffix },
    grams,
    step,
  };
}
