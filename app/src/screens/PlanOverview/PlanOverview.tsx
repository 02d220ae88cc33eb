export function PlanOverview() {
  return null;
}
