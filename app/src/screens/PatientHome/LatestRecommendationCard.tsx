export function LatestRecommendationCard() {
  return null;
}
