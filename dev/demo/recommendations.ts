import type { Demo } from './demo';

export async function seedRecommendations(_demo: Demo): Promise<void> {}
