export { BookVisitButton } from './BookVisitButton';
