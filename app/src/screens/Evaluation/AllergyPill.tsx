export function AllergyPill() {
  return null;
}
