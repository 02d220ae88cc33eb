export function PracticeExportRow() {
  return null;
}
