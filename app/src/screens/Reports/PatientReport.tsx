export function PatientReport() {
  return null;
}
