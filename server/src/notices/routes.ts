import type { Endpoint } from '../http/endpoint';

export const noticeEndpoints: Endpoint[] = [];
