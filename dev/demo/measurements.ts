import type { Demo } from './demo';

export async function seedMeasurements(_demo: Demo): Promise<void> {}
