import type { Demo } from './demo';

export async function seedDiary(_demo: Demo): Promise<void> {}
