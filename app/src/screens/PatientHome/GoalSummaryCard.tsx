export function GoalSummaryCard() {
  return null;
}
