export { AppointmentEditor } from './AppointmentEditor';
export { BookVisitButton } from './BookVisitButton';
export { StartPicker, type VisitStart } from './StartPicker';
