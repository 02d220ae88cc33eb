export { PatientList } from './PatientList';
export { PatientListPane } from './PatientListPane';
export { PatientListProvider, PatientListProvider as InviteSheetProvider } from './PatientListProvider';
