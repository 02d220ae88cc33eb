export { PatientVisits } from './PatientVisits';
export { VisitList } from './VisitList';
