export { AllergyPill } from './AllergyPill';
export { Evaluation } from './Evaluation';
