import type { DevServer } from '../server/startDevServer';
import type { Demo } from './demo';

export async function seedAppointments(_demo: Demo): Promise<void> {}

export async function refreshUpcomingVisits(_server: DevServer): Promise<void> {}
