export function NoticesButton() {
  return null;
}
