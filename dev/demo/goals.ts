import type { Demo } from './demo';

export async function seedGoals(_demo: Demo): Promise<void> {}
