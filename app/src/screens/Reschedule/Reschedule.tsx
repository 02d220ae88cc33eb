export function Reschedule() {
  return null;
}
