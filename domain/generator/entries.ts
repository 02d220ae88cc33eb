import { readdirSync, readFileSync } from 'node:fs';
import Papa from 'papaparse';
import { z } from 'zod';
import { ALLERGENS } from '../src/allergens';
import { FOOD_GROUPS } from '../src/foods/food';
import { isPortionUnit, type PortionUnit } from '../src/foods/portionUnits';

const DATA_DIRECTORY = new URL('../data/foods/', import.meta.url);

function splitText(separator: string) {
  return z.string().transform((text): unknown[] => text.split(separator).map((part) => part.trim()));
}

const idSchema = z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/);
const gramsSchema = z.coerce.number().positive();
const unitSchema = z.custom<PortionUnit>((unit) => isPortionUnit(String(unit)), 'Unknown portion unit');
const nameSchema = z.string().min(1);
const namesSchema = splitText(';').pipe(z.tuple([nameSchema], nameSchema));

/** "09040 bananas raw" */
const usdaSourceSchema = splitText(' ')
  .pipe(z.tuple([z.string().regex(/^\d{5}$/), z.string()], z.string()))
  .transform(([usdaNumber, ...keywords]) => ({ usdaNumber, keywords }));

/** "egg-raw 100, olive-oil 5 = 95" */
const recipeSchema = splitText('=')
  .pipe(z.tuple([splitText(',').pipe(z.array(splitText(' ').pipe(z.tuple([idSchema, gramsSchema])))), gramsSchema]))
  .transform(([ingredients, cookedGrams]) => ({
    ingredients: ingredients.map(([id, grams]) => ({ id, grams })),
    cookedGrams,
  }));

const entrySchema = z.object({
  id: idSchema,
  group: z.enum(FOOD_GROUPS),
  commonness: z.coerce.number().int().min(1).max(5),
  en: namesSchema,
  es: namesSchema,
  portions: splitText(',').pipe(z.array(splitText(' ').pipe(z.tuple([unitSchema, gramsSchema])))),
  allergens: z.union([z.literal('-').transform(() => []), splitText(' ').pipe(z.array(z.enum(ALLERGENS)))]),
  source: z.union([usdaSourceSchema, recipeSchema]),
});

/** One line of a data file. */
export type Entry = z.infer<typeof entrySchema>;

/** The group is the start of `fileName`: `fruit.psv`, `dishes.mexico.psv`. */
export function parseEntries(fileName: string, text: string): Entry[] {
  const [group] = fileName.split('.');
  const { data } = Papa.parse<object>(text, { delimiter: '|', header: true, skipEmptyLines: true });
  return data.map((row, index) => {
    const result = entrySchema.safeParse({ ...row, group });
    if (!result.success) throw new Error(`${fileName}, line ${index + 2}: ${z.prettifyError(result.error)}`);
    return result.data;
  });
}

/** Reads the everyday foods, most common first. */
export function readEntries(): Entry[] {
  return readdirSync(DATA_DIRECTORY)
    .filter((fileName) => fileName.endsWith('.psv'))
    .sort()
    .flatMap((fileName) => parseEntries(fileName, readFileSync(new URL(fileName, DATA_DIRECTORY), 'utf8')))
    .sort((first, second) => second.commonness - first.commonness);
}
