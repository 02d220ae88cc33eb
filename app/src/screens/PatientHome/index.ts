export { PatientHome } from './PatientHome';
