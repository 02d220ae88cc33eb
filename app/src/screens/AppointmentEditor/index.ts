export { AppointmentEditor } from './AppointmentEditor';
export { BookVisitButton } from './BookVisitButton';
export { StartField } from './StartField';
