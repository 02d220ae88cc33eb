export { AteAsPlannedButton } from './AteAsPlannedButton';
export { Plan } from './Plan';
