export { PatientProfile } from './PatientProfile';
