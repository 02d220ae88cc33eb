import * as z from 'zod';
import { targetInputSchema } from '../diary';
import { ACTIVITY_LEVELS } from '../evaluations';
import { isInRange, type NumberRange } from '../numbers';
import { attachMessage, createNumberSchema } from '../validation';
import { ENERGY_EQUATIONS } from './equations';
import {
  ACTIVITY_FACTOR_RANGE,
  type EnergyInputs,
  GESTATION_WEEKS_RANGE,
  LIFE_STAGES,
  PRE_PREGNANCY_CLASSES,
} from './inputs';
import { calculateMacroGrams, MACRO_UNITS } from './macros';

export const ADJUSTMENT_RANGE: NumberRange = { min: -2000, max: 2000, unit: 'kcal' };

const MACROS_INCONSISTENT = {
  en: 'The macros do not add up to the energy target. Lower one, or leave one blank to take the rest.',
  es: 'Los macros no suman el objetivo de energía. Baja uno, o deja uno en blanco para que complete el resto.',
};

const macroAmountSchema = createNumberSchema({ min: 0, max: 100 }).nullable();

/** The calculator's fields, which only prefill `dailyKcal`, and the target itself with its macros in `macroUnit`. */
export const targetFormSchema = targetInputSchema
  .pick({ startDate: true, dailyKcal: true })
  .extend({
    equation: z.enum(ENERGY_EQUATIONS).nullable(),
    activityLevel: z.enum(ACTIVITY_LEVELS).nullable(),
    activityFactor: createNumberSchema(ACTIVITY_FACTOR_RANGE).nullable(),
    lifeStage: z.enum(LIFE_STAGES),
    gestationWeeks: createNumberSchema(GESTATION_WEEKS_RANGE).nullish(),
    prePregnancyClass: z.enum(PRE_PREGNANCY_CLASSES).nullish(),
    adjustmentKcal: createNumberSchema(ADJUSTMENT_RANGE).nullish(),
    weightKg: z.number().nullable(),
    macroUnit: z.enum(MACRO_UNITS),
    macros: z.object({ proteinG: macroAmountSchema, carbsG: macroAmountSchema, fatG: macroAmountSchema }),
  })
  .refine((values) => calculateMacroGrams(values.macros, values) !== null, attachMessage(MACROS_INCONSISTENT));

export type TargetFormValues = z.output<typeof targetFormSchema>;

function getNumberInRange(value: number | null | undefined, range: NumberRange): number | null {
  return typeof value === 'number' && isInRange(value, range) ? value : null;
}

/** Joins the file's values with the form's unvalidated ones. A number that is out of range counts as missing. */
export function buildEnergyInputs(fileInputs: Partial<EnergyInputs>, values: TargetFormValues): EnergyInputs {
  return {
    ...fileInputs,
    lifeStage: values.lifeStage,
    activityLevel: values.activityLevel,
    activityFactor: getNumberInRange(values.activityFactor, ACTIVITY_FACTOR_RANGE),
    gestationWeeks: getNumberInRange(values.gestationWeeks, GESTATION_WEEKS_RANGE),
    prePregnancyClass: values.prePregnancyClass,
  };
}
