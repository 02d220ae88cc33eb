export { PatientVisits } from './PatientVisits';
export { VisitListCard } from './VisitListCard';
