import { type RecommendationInput, recommendationRoutes } from '@mesura/domain/recommendations';
import type { Demo } from './demo';
import { listDemoFiles, type VisitedPatient } from './listDemoFiles';

const RECOMMENDATIONS: Record<VisitedPatient, (RecommendationInput & { dayOffset: number })[]> = {
  ana: [
    {
      dayOffset: -84,
      title: 'Keep water in sight',
      body: 'Leave a one-litre bottle on your desk, and refill it after lunch.',
    },
    {
      dayOffset: -42,
      title: 'Eating out',
      body: 'Start with a salad or a vegetable soup, and ask for sauces on the side.\nAlways mention your peanut allergy, even for desserts.',
    },
    {
      dayOffset: -1,
      title: 'Protein at breakfast',
      body: 'Add an egg or a plain yogurt. It will keep you full until lunch.',
    },
  ],
  begona: [
    { dayOffset: -28, title: 'A walk after lunch', body: 'Fifteen minutes at an easy pace helps your blood sugar.' },
  ],
  grace: [
    {
      dayOffset: -7,
      title: 'Do not skip meals on night shifts',
      body: 'Your weight is falling faster than we planned. Take a full meal and a snack to every shift.',
    },
  ],
  noor: [{ dayOffset: -63, title: 'Refuel after running', body: 'Have a banana and a glass of milk within an hour.' }],
  tom: [
    {
      dayOffset: -21,
      title: 'You reached your goal',
      body: 'Well done. Keep the same meals, and weigh yourself once a week.',
    },
  ],
  leo: [],
  iker: [{ dayOffset: -70, title: 'Pulses twice a week', body: 'Swap two meat dishes for lentils or chickpeas.' }],
  pablo: [{ dayOffset: -49, title: 'Water before beer', body: 'Aim for two litres of water a day.' }],
};

export async function seedRecommendations(demo: Demo): Promise<void> {
  for (const { patient, nutritionist, params } of listDemoFiles(demo)) {
    for (const { dayOffset, ...body } of RECOMMENDATIONS[patient]) {
      await demo.runAtDayOffset(dayOffset, () => nutritionist.call(recommendationRoutes.create, { params, body }));
    }
  }
}
