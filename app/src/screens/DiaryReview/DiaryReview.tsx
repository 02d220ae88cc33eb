export function DiaryReview() {
  return null;
}
