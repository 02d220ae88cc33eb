import type { Endpoint } from '../http/endpoint';

export const planEndpoints: Endpoint[] = [];
