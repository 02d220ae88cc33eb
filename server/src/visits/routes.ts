import type { Endpoint } from '../http/endpoint';

export const visitEndpoints: Endpoint[] = [];
