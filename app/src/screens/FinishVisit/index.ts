export { FinishVisitButton } from './FinishVisitButton';
export { FinishVisitSheet } from './FinishVisitSheet';
