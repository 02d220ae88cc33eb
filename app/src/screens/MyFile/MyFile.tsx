export function MyFile() {
  return null;
}
