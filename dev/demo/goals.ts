import { type GoalInput, goalRoutes } from '@mesura/domain/goals';
import type { Demo } from './demo';
import { listDemoFiles, type VisitedPatient } from './listDemoFiles';

/** Set at the first visit. Tom's is achieved, Begoña's is overdue, and Noor is moving away from hers. */
const GOALS: Record<VisitedPatient, (GoalInput & { deadlineOffset: number })[]> = {
  ana: [
    { metric: 'weightKg', startValue: 80, targetValue: 70, deadlineOffset: 112 },
    { metric: 'waistCm', startValue: 92, targetValue: 82, deadlineOffset: 112 },
  ],
  begona: [{ metric: 'weightKg', startValue: 84.2, targetValue: 78, deadlineOffset: -10 }],
  grace: [{ metric: 'weightKg', startValue: 91, targetValue: 78, deadlineOffset: 180 }],
  noor: [{ metric: 'weightKg', startValue: 51.5, targetValue: 55, deadlineOffset: 60 }],
  tom: [{ metric: 'weightKg', startValue: 94, targetValue: 86, deadlineOffset: 30 }],
  leo: [],
  iker: [{ metric: 'bodyFatPct', startValue: 24.2, targetValue: 19, deadlineOffset: 90 }],
  pablo: [{ metric: 'waistCm', startValue: 109, targetValue: 100, deadlineOffset: 75 }],
};

export async function seedGoals(demo: Demo): Promise<void> {
  for (const { patient, nutritionist, params, firstVisitOffset } of listDemoFiles(demo)) {
    for (const { deadlineOffset, ...goal } of GOALS[patient]) {
      const body = { ...goal, deadline: demo.getDate(deadlineOffset) };
      await demo.runAtDayOffset(firstVisitOffset, () => nutritionist.call(goalRoutes.create, { params, body }));
    }
  }
}
