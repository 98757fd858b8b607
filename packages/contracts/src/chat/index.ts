export * from './conversations';
export * from './events';
export * from './groups';
export * from './limits';
export * from './messages';
export * from './preferences';
export * from './sync';
export * from './system-events';
