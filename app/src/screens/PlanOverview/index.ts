export { PlanOverview } from './PlanOverview';
