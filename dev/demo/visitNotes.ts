import { diaryCommentRoutes, visitNoteRoutes } from '@mesura/domain/visits';
import { type Demo, VISIT_DAY_OFFSETS } from './demo';

/** The notes of each patient's latest visits, oldest first. */
const NOTES = {
  ana: [
    'Slight regain after a week of travel. Ate out most evenings. Agreed to pack lunch on office days.',
    'Back to cooking at home and walking 30 minutes most days. Hungry by mid-morning, so we add protein at breakfast.',
  ],
  begona: ['Caring for her mother and short of time to cook. Finds the diary a chore. Try batch cooking on Sundays.'],
  grace: ['Losing faster than we planned. Skips dinner on late shifts. Agreed on a light meal to take to work.'],
  noor: ['Exams until the end of term, with irregular meals and little sleep. She will call to book the next visit.'],
  tom: ['Reached his goal and is pleased. Runs three times a week. Next time: plan for maintenance.'],
  iker: ['Moving to another city soon. Explained how to take his file to a new nutritionist.'],
};

const COMMENTS = [
  { patientKey: 'ana', dayOffset: -4, body: 'A well-balanced day, Ana. Keep a water bottle at your desk.' },
  { patientKey: 'ana', dayOffset: -1, body: 'Thank you for logging so steadily. We will go over it at your visit.' },
  { patientKey: 'tom', dayOffset: -3, body: 'Remember a snack after your long run.' },
] as const;

export async function seedVisitNotes({ laura, patients, getDate, runAtDayOffset }: Demo): Promise<void> {
  for (const patientKey of Object.keys(NOTES) as (keyof typeof NOTES)[]) {
    const bodies = NOTES[patientKey];
    for (const [index, body] of bodies.entries()) {
      const dayOffset = VISIT_DAY_OFFSETS[patientKey].at(index - bodies.length) ?? 0;
      await laura.call(visitNoteRoutes.create, {
        params: { id: patients[patientKey].patientId },
        body: { date: getDate(dayOffset), body },
      });
    }
  }
  for (const { patientKey, dayOffset, body } of COMMENTS) {
    await runAtDayOffset(dayOffset, () =>
      laura.call(diaryCommentRoutes.create, {
        params: { id: patients[patientKey].patientId },
        body: { date: getDate(dayOffset), body },
      }),
    );
  }
}
