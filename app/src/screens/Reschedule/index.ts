export { Reschedule } from './Reschedule';
