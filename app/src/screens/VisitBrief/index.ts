export { VisitBrief } from './VisitBrief';
