export * from '../api/accounts';
export * from '../api/apiClient';
export * from './mail';
export * from './setUpTestServer';
