import type { Endpoint } from '../http/endpoint';

export const evaluationEndpoints: Endpoint[] = [];
