export * from './durations';
export * from './email';
export * from './endpoint';
export * from './fields';
export * from './health';
export * from './socket';
export * from './text';
export * from './tolerant-schemas';
