function createWordSet(words: string): Set<string> {
  return new Set(words.trim().split(/\s+/));
}

export const NEGATIONS = createWordSet('no non sin without');

/** Words that end the main part of a name: "toast with butter". */
export const CONNECTORS = createWordSet('in on with con en');

/** Words between two foods: "salmon and rice". */
export const FOOD_SEPARATORS = createWordSet('and n on w with con e y');

export const STOP_WORDS = new Set([
  ...NEGATIONS,
  ...CONNECTORS,
  ...createWordSet(`
    a an and at ate for free from had i my n of or some the w
    al comi de del e el la las lo los mi o para por un una unas unos y
  `),
]);

/** Pairs of words that people also type as one. */
export const OPEN_COMPOUNDS = createWordSet(`
  almond-milk coca-cola cream-cheese fat-free french-fries gluten-free green-beans hard-boiled hash-browns hot-cakes
  hot-dog hot-dogs ice-cream low-fat oat-milk peanut-butter sour-cream soy-milk stir-fried stir-fry sugar-free
  sweet-potato whole-grain whole-wheat
`);

/** Amounts and containers. They only break ties, as in "tres leches" or "cup noodles". */
export const QUANTITY_WORDS = createWordSet(`
  one two three four five six half quarter couple few little small medium large big regular extra mini tall venti
  g gr gram kg ml cl l liter litre oz ounce lb x tbsp tsp tablespoon teaspoon spoon spoonful
  bag bottle bowl can chunk cup glass handful mug order pack packet piece pint plate portion scoop serving side slice splash tin
  uno dos tres cuatro cinco seis medio media cuarto poco poquito pequeno pequena chico chica mediano mediana grande
  gramo kilo litro onza cda cdta cucharada cucharadita bol bolsa botella chorrito copa cubo cuenco feta lata loncha lonja
  orden paquete pedazo pieza plato porcion punado racion rebanada rodaja sobre taza tazon trozo unidad vasito vaso
`);

/** Preparations and adjectives. A food that lacks one still matches, but ranks below a food that has it. */
export const MODIFIER_WORDS = createWordSet(`
  baked blackened boiled braised broiled canned chopped cold cooked diced fillet fresh fried frozen grated griddled grilled
  homemade lean leftover low microwave organic plain poached raw ripe roast roasted salted sauteed seared shredded skinless boneless
  sliced steamed stewed tinned toasted unsalted unsweetened warm
  chargrilled marinated melted peeled seasoned seedless takeaway takeout
  asado asada bajo baja brasa casero casera cocido cocida cocinado cocinada congelado congelada crudo cruda ecologico ecologica
  enlatado enlatada filete fresco fresca frito frita guisado guisada hervido hervida horneado horneada horno magro magra
  natural organico organica parrilla picado picada plancha rallado rallada salteado salteada sancochado sancochada vapor
  adobado adobada marinado marinada pelado pelada rehogado rehogada
`);
