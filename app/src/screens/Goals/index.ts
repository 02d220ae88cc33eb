export { GoalProgress } from './GoalProgress';
export { Goals } from './Goals';
