import type { Demo } from './demo';

export async function seedEvaluations(_demo: Demo): Promise<void> {}
