export * from './TargetSheet';
