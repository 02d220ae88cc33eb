export function BookVisitButton() {
  return null;
}
