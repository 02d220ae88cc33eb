export function VisitBrief() {
  return null;
}
