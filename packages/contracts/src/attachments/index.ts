export * from './attachment';
export * from './endpoints';
export * from './limits';
