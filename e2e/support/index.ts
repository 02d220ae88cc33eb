export { expect } from '@playwright/test';
export * from '../../dev/api/accounts';
export * from './actions';
export * from './auditScreen';
export * from './fixtures';
