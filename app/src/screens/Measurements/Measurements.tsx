export function Measurements() {
  return null;
}
