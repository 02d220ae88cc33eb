export { InviteCode } from './InviteCode';
export { PatientDetails } from './PatientDetails';
export { PatientDetailsSheet } from './PatientDetailsSheet';
