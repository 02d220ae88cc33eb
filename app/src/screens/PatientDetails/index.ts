export { InviteCode } from './InviteCode';
export { PatientDetails } from './PatientDetails';
