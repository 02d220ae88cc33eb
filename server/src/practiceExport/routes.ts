import type { Endpoint } from '../http/endpoint';

export const practiceExportEndpoints: Endpoint[] = [];
