export { PatientList } from './PatientList';
export { PatientListPane } from './PatientListPane';
export { PatientListProvider } from './PatientListProvider';
