import type { Endpoint } from '../http/endpoint';

export const diaryEndpoints: Endpoint[] = [];
