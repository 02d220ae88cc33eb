export function Diary() {
  return null;
}
