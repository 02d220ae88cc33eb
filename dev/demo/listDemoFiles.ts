import type { SignedInClient } from '../api/accounts';
import { type Demo, VISIT_DAY_OFFSETS } from './demo';

export type VisitedPatient = keyof typeof VISIT_DAY_OFFSETS;

interface DemoFile {
  patient: VisitedPatient;
  nutritionist: SignedInClient;
  params: { id: string };
  firstVisitOffset: number;
  lastVisitOffset: number;
}

/** Lists the file of each patient who has had a visit, with the nutritionist who writes in it. */
export function listDemoFiles(demo: Demo): DemoFile[] {
  return (Object.keys(VISIT_DAY_OFFSETS) as VisitedPatient[]).map((patient) => ({
    patient,
    nutritionist: patient === 'pablo' ? demo.marta : demo.laura,
    params: { id: patient === 'leo' ? demo.unlinkedPatientIds.leo : demo.patients[patient].patientId },
    firstVisitOffset: Math.min(...VISIT_DAY_OFFSETS[patient]),
    lastVisitOffset: Math.max(...VISIT_DAY_OFFSETS[patient]),
  }));
}
