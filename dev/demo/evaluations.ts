import { type EvaluationAnswers, evaluationRoutes } from '@mesura/domain/evaluations';
import type { Demo } from './demo';
import { listDemoFiles, type VisitedPatient } from './listDemoFiles';

/** The answers at the first visit and, for some patients, those that had changed by the last. */
const VERSIONS: Record<VisitedPatient, EvaluationAnswers[]> = {
  ana: [
    {
      habits: {
        mealsPerDay: 3,
        waterLitres: 1,
        sleepHours: 6.5,
        activityLevel: 'inactive',
        alcohol: 'weekly',
        smoking: 'never',
        notes: 'Desk job. Often skips breakfast and has dinner late.',
      },
      clinicalHistory: {
        conditions: 'Hypothyroidism, well controlled',
        medications: 'Levothyroxine 50 µg before breakfast',
        allergens: ['peanut'],
        notes: 'Her mother has type 2 diabetes.',
      },
    },
    {
      habits: {
        mealsPerDay: 4,
        waterLitres: 1.8,
        activityLevel: 'lowActive',
        alcohol: 'occasional',
        notes: 'Desk job. Walks to work and has breakfast every day.',
      },
      clinicalHistory: {},
    },
  ],
  begona: [
    {
      habits: { mealsPerDay: 4, waterLitres: 1.2, sleepHours: 6, activityLevel: 'inactive', smoking: 'former' },
      clinicalHistory: {
        conditions: 'Type 2 diabetes\nHypertension',
        medications: 'Metformin 850 mg twice a day\nEnalapril 10 mg',
        allergens: ['crustaceans', 'molluscs'],
      },
    },
  ],
  grace: [
    {
      habits: { mealsPerDay: 2, sleepHours: 5.5, activityLevel: 'lowActive', notes: 'Nurse on rotating shifts.' },
      clinicalHistory: { conditions: 'Iron deficiency', allergies: 'Lactose intolerance' },
    },
  ],
  noor: [
    {
      habits: {
        mealsPerDay: 3,
        waterLitres: 2.5,
        activityLevel: 'veryActive',
        notes: 'Vegetarian. Runs 50 km a week.',
      },
      clinicalHistory: { conditions: 'Coeliac disease', medications: 'Vitamin B12', allergens: ['gluten'] },
    },
  ],
  tom: [
    {
      habits: { mealsPerDay: 3, sleepHours: 7, activityLevel: 'lowActive', alcohol: 'daily', smoking: 'occasional' },
      clinicalHistory: { conditions: 'High LDL cholesterol', medications: 'Atorvastatin 20 mg' },
    },
    {
      habits: { activityLevel: 'active', alcohol: 'weekly', smoking: 'former' },
      clinicalHistory: { medications: 'Atorvastatin 10 mg' },
    },
  ],
  leo: [
    {
      habits: { mealsPerDay: 5, sleepHours: 10, activityLevel: 'active', notes: 'Has lunch at school.' },
      clinicalHistory: { allergens: ['egg'], allergies: 'Kiwi', notes: 'Comes with his father.' },
    },
  ],
  iker: [
    {
      habits: { mealsPerDay: 4, waterLitres: 2, sleepHours: 7.5, activityLevel: 'active' },
      clinicalHistory: { conditions: 'Mild asthma', medications: 'Salbutamol when needed' },
    },
  ],
  pablo: [
    {
      habits: { mealsPerDay: 3, sleepHours: 6, activityLevel: 'inactive', alcohol: 'weekly', smoking: 'daily' },
      clinicalHistory: { conditions: 'Gout', medications: 'Allopurinol 100 mg' },
    },
  ],
};

export async function seedEvaluations(demo: Demo): Promise<void> {
  for (const { patient, nutritionist, params, firstVisitOffset, lastVisitOffset } of listDemoFiles(demo)) {
    for (const [index, answers] of VERSIONS[patient].entries()) {
      const date = demo.getDate(index === 0 ? firstVisitOffset : lastVisitOffset);
      await nutritionist.call(evaluationRoutes.create, { params, body: { ...answers, date } });
    }
  }
}
