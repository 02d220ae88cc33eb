import { appointmentRoutes, resolveClockTime } from '@mesura/domain/appointments';
import { addCalendarDays, getCalendarDate } from '@mesura/domain/dates';
import { addTarget, buildEntry, syncEntries } from '@mesura/server/diary/testing/diaryFixtures';
import { addGoal } from '@mesura/server/goals/testing/addGoal';
import { addMeasurement } from '@mesura/server/measurements/testing/addMeasurement';
import { openAllHours } from '../../dev/api/appointments';

const TIME_ZONE = 'Europe/Madrid';

const COMPLETE_DAY = [
  { meal: 'breakfast', foodName: 'Oatmeal with milk', kcal: 400 },
  { meal: 'lunch', foodName: 'Chicken and rice', kcal: 800 },
  { meal: 'dinner', foodName: 'Lentil soup', kcal: 600 },
];

export function getPracticeDate(dayOffset) {
  return addCalendarDays(getCalendarDate(new Date(), TIME_ZONE), dayOffset);
}

/** Seeds a visit 14 days ago, a goal, a target, two complete diary days, and a partial one 9 days ago. */
export async function seedPreviousVisit(nutritionist, patient) {
  const { patientId } = patient;
  const buildDay = (dayOffset, foods) => foods.map((food) => buildEntry({ ...food, date: getPracticeDate(dayOffset) }));
  await addMeasurement(nutritionist, patientId, {
    date: getPracticeDate(-14),
    weightKg: 76,
    heightCm: 165,
    waistCm: 88,
  });
  await addGoal(nutritionist, patientId);
  await addTarget(nutritionist, patientId);
  await syncEntries(patient, [
    ...buildDay(-11, COMPLETE_DAY),
    ...buildDay(-10, COMPLETE_DAY),
    ...buildDay(-9, COMPLETE_DAY.slice(0, 1)),
  ]);
}

export async function bookVisitToday(nutritionist, { patientId }) {
  const startsAt = resolveClockTime(getPracticeDate(0), '12:00', TIME_ZONE).toISOString();
  await openAllHours(nutritionist);
  return nutritionist.call(appointmentRoutes.create, { body: { patientId, startsAt, durationMin: 30 } });
}
