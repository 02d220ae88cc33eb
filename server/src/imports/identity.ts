import type { Identity } from './parsedFile';

/** Two different values prove two people. A phone number is not listed, because people change it. */
const DISTINGUISHING_DETAILS = ['externalId', 'email', 'birthDate', 'sex'] as const;

const CONFIRMING_DETAILS = ['externalId', 'email', 'birthDate', 'phone'] as const;

export const PATIENT_DETAILS = ['email', 'phone', 'birthDate', 'sex'] as const;

type Details = Partial<Identity>;

/** Compares two people who have the same name. */
export function compareNamesakes(first: Details, second: Details): 'same' | 'different' | 'unknown' {
  if (DISTINGUISHING_DETAILS.some((key) => first[key] && second[key] && first[key] !== second[key])) {
    return 'different';
  }
  return CONFIRMING_DETAILS.some((key) => first[key] && first[key] === second[key]) ? 'same' : 'unknown';
}

export function countConfirmingDetails(identity: Identity): number {
  return CONFIRMING_DETAILS.filter((key) => identity[key]).length;
}
