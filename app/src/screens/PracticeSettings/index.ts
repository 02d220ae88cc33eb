export { PracticeSettings } from './PracticeSettings';
