import { roundHalfUp } from '../numbers';

export function calculateBmi(weightKg: number, heightCm: number): number {
  return roundHalfUp(weightKg / (heightCm / 100) ** 2, 1);
}
