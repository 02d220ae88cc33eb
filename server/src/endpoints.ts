import { accountEndpoints } from './accounts/routes';
import { appointmentEndpoints } from './appointments/routes';
import { attentionEndpoints } from './attention/routes';
import { diaryEndpoints } from './diary/routes';
import { evaluationEndpoints } from './evaluations/routes';
import { goalEndpoints } from './goals/routes';
import { createSystemEndpoints } from './http/systemEndpoints';
import { importEndpoints } from './imports/routes';
import { inviteEndpoints } from './invites/routes';
import { measurementEndpoints } from './measurements/routes';
import { noticeEndpoints } from './notices/routes';
import { patientEndpoints } from './patients/routes';
import { planEndpoints } from './plans/routes';
import { practiceEndpoints } from './practices/routes';
import { practiceExportEndpoints } from './practiceExport/routes';
import { recommendationEndpoints } from './recommendations/routes';
import { reportEndpoints } from './reports/routes';
import { visitEndpoints } from './visits/routes';

const subjectEndpoints = [
  ...accountEndpoints,
  ...practiceEndpoints,
  ...patientEndpoints,
  ...inviteEndpoints,
  ...evaluationEndpoints,
  ...measurementEndpoints,
  ...goalEndpoints,
  ...recommendationEndpoints,
  ...appointmentEndpoints,
  ...noticeEndpoints,
  ...diaryEndpoints,
  ...planEndpoints,
  ...visitEndpoints,
  ...attentionEndpoints,
  ...reportEndpoints,
  ...importEndpoints,
  ...practiceExportEndpoints,
];

export const endpoints = [...createSystemEndpoints(subjectEndpoints.map(({ route }) => route)), ...subjectEndpoints];
