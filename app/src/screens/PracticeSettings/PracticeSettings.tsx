export function PracticeSettings() {
  return null;
}
