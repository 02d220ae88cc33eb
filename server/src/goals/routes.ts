import type { Endpoint } from '../http/endpoint';

export const goalEndpoints: Endpoint[] = [];
