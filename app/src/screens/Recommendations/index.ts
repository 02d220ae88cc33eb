export { PatientRecommendations } from './PatientRecommendations';
export { Recommendations } from './Recommendations';
