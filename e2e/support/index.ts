export { expect } from '@playwright/test';
export * from '../../dev/api/accounts';
export * from '../../dev/api/apiClient';
export * from './actions';
export * from './auditScreen';
export * from './fixtures';
