import type { EnergyInputs } from './inputs';
import { estimateNasem } from './nasem';
import {
  estimateFromAnthropometry,
  estimateKatchMcArdle,
  MIFFLIN_ST_JEOR,
  REVISED_HARRIS_BENEDICT,
} from './restingEnergy';
import type { EnergyResult } from './terms';

/** In order of preference. */
export const ENERGY_EQUATIONS = ['mifflinStJeor', 'harrisBenedict', 'katchMcArdle', 'nasem'] as const;

export type EnergyEquation = (typeof ENERGY_EQUATIONS)[number];

const ESTIMATORS: Record<EnergyEquation, (inputs: EnergyInputs) => EnergyResult> = {
  mifflinStJeor: (inputs) => estimateFromAnthropometry(MIFFLIN_ST_JEOR, inputs),
  harrisBenedict: (inputs) => estimateFromAnthropometry(REVISED_HARRIS_BENEDICT, inputs),
  katchMcArdle: estimateKatchMcArdle,
  nasem: estimateNasem,
};

/** Estimates total daily energy in kcal, unrounded, or reports why `equation` does not apply to `inputs`. */
export function estimateEnergy(equation: EnergyEquation, inputs: EnergyInputs): EnergyResult {
  return ESTIMATORS[equation](inputs);
}

/** Lists the equations whose population includes the patient. They may still lack an input. */
export function listApplicableEquations(inputs: EnergyInputs): EnergyEquation[] {
  return ENERGY_EQUATIONS.filter((equation) => estimateEnergy(equation, inputs).status !== 'outsidePopulation');
}
