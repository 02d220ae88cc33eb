export function FileHistoryCard() {
  return null;
}
