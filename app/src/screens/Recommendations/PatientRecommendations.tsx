export function PatientRecommendations() {
  return null;
}
