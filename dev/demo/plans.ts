import type { Demo } from './demo';

export async function seedPlans(_demo: Demo): Promise<void> {}
