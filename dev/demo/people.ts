import type { PatientDetails } from '@mesura/domain/patients';

export const NUTRITIONISTS = {
  laura: { name: 'Laura Vega', email: 'laura@mesura.test', practiceName: 'Vega Nutrition' },
  diego: { name: 'Diego Soler', email: 'diego@mesura.test', practiceName: 'Clínica Soler', language: 'es' },
  marta: { name: 'Marta Ríos', email: 'marta@mesura.test', practiceName: 'Ríos Dietetics' },
} as const;

/** Laura's patients who have an account. */
export const LINKED_PATIENTS = {
  ana: { name: 'Ana Ruiz', email: 'ana@mesura.test', birthDate: '1990-05-14', sex: 'female', phone: '+34 600 000 101' },
  begona: { name: 'Begoña Muñoz', email: 'begona@mesura.test', birthDate: '1968-11-02', sex: 'female' },
  grace: { name: 'Grace Okafor', email: 'grace@mesura.test', birthDate: '1984-02-27', sex: 'female' },
  noor: { name: 'Noor Haddad', email: 'noor@mesura.test', birthDate: '1999-08-19', sex: 'female' },
  tom: { name: 'Tom Becker', email: 'tom@mesura.test', birthDate: '1977-03-08', sex: 'male' },
} satisfies Record<string, PatientDetails>;

/** Laura's patients without an account: Mateo has an open invite, and Leo is a child without an email. */
export const UNLINKED_PATIENTS = {
  mateo: { name: 'Mateo Silva', email: 'mateo@mesura.test' },
  leo: { name: 'Leo Marín', birthDate: '2016-09-21', sex: 'male' },
} satisfies Record<string, PatientDetails>;

export const TRANSFERRED_PATIENT = {
  name: 'Iker Sanz',
  email: 'iker@mesura.test',
  birthDate: '1993-12-05',
  sex: 'male',
} as const;

export const EXPIRED_PRACTICE_PATIENT = {
  name: 'Pablo Ortega',
  email: 'pablo@mesura.test',
  birthDate: '1981-06-30',
  sex: 'male',
} as const;

export const DEMO_LOGINS = [
  { email: NUTRITIONISTS.laura.email, description: 'Nutritionist with months of history' },
  { email: LINKED_PATIENTS.ana.email, description: 'Her patient, with a visit 2 days away' },
  { email: LINKED_PATIENTS.tom.email, description: 'Her patient, with a visit 6 hours away' },
  { email: NUTRITIONISTS.diego.email, description: 'Nutritionist of a second practice, in Spanish' },
  { email: NUTRITIONISTS.marta.email, description: 'Nutritionist with an expired subscription' },
];
