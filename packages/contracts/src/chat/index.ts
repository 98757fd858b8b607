export * from './conversations';
export * from './events';
export * from './groups';
export * from './limits';
export * from './messages';
export * from './sync';
