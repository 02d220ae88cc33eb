export { PatientReport } from './PatientReport';
export { Reports } from './Reports';
