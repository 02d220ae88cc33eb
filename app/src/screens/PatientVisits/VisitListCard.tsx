export function VisitListCard() {
  return null;
}
