import type { Endpoint } from '../http/endpoint';

export const attentionEndpoints: Endpoint[] = [];
