import type { Endpoint } from '../http/endpoint';

export const appointmentEndpoints: Endpoint[] = [];
