export { InviteSheetProvider } from './InviteSheetProvider';
export { PatientList } from './PatientList';
export { PatientListPane } from './PatientListPane';
