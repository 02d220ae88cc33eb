import type { Demo } from './demo';

export async function seedVisitNotes(_demo: Demo): Promise<void> {}
