import { stemWord } from './tokenize';

/** Interchangeable words: regional names, spellings and genders. Phrases are listed with their food instead. */
const SYNONYM_GROUPS = `
  aubergine eggplant, courgette zucchini, prawn shrimp, beet beetroot, rocket arugula, coriander cilantro,
  yogurt yoghurt yogur yogourt, omelet omelette, donut doughnut dona, chili chilli, soy soya soja, leaf leaves,
  mince minced ground, skim skimmed skinny nonfat, veg veggie vegetable, mayo mayonnaise,
  bbq barbecue, burger hamburger, sandwich sanduche sanguche emparedado sarnie butty panini, cookie biscuit, choc chocolate,
  tinned canned, roast roasted baked, grilled griddled broiled seared, boiled steamed cooked, light lite diet zero cero dieta ligero ligera,
  broccoli brocoli, flavored flavoured, wholemeal wheat, decaf decaffeinated, unsweetened unsweet, kebab kabob,
  lasagna lasagne,
  spaghetti espagueti pasta penne fusilli macarrones tallarines, porridge oatmeal, vegan vegetarian, ice iced,
  jugo zumo, papa patata, aguacate palta, fresa frutilla, durazno melocoton, pina anana, banana banano platano cambur guineo,
  frijol frejol alubia poroto habichuela caraota judia, mani cacahuete cacahuate, guisante chicharo arveja alverja,
  maiz elote choclo, tomate jitomate, camaron gamba langostino, cerdo puerco chancho cochino, res ternera vaca vacuno,
  calabacin calabacita zapallito, calabaza zapallo auyama ahuyama ayote, batata camote boniato, col repollo,
  remolacha betabel betarraga, champinon hongo seta, pimiento morron, papaya lechosa, maracuya parchita chinola,
  pastel tarta torta, bizcocho queque keke ponque, batido batida licuado, bocadillo bocata montadito, refresco gaseosa, tocino tocineta beicon bacon,
  verdura vegetal hortaliza, desnatado desnatada descremado descremada, semidesnatada semidescremada semi,
  cocido cocida hervido hervida sancochado sancochada cocinado cocinada vapor, asado asada horno horneado horneada rostizado,
  plancha parrilla grille grillado, frito frita, crudo cruda, guisado guisada estofado estofada guiso, salteado salteada,
  empanado empanizado empanizada apanado apanada rebozado rebozada, molido molida picada, relleno rellena, ahumado ahumada,
  blanco blanca, negro negra, rojo roja, seco seca, entero entera, tostado tostada, rallado rallada, lata enlatado enlatada conserva,
  vegano vegana vegetariano vegetariana, mixto mixta, gratinado gratinada,
  galleta galletita, barra barrita, deslactosado deslactosada, azucarado azucarada
`;

const SYNONYMS_BY_TOKEN = new Map(
  SYNONYM_GROUPS.split(',').flatMap((group) => {
    const tokens = group.trim().split(' ').map(stemWord);
    return tokens.map((token) => [token, tokens.filter((other) => other !== token)]);
  }),
);

export function listSynonyms(token: string): string[] {
  return SYNONYMS_BY_TOKEN.get(token) ?? [];
}
