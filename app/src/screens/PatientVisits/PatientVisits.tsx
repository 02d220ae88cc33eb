export function PatientVisits() {
  return null;
}
