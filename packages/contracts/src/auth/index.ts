export * from './limits';
export * from './sessions';
