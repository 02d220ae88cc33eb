export { FinishVisitSheet } from './FinishVisitSheet';
