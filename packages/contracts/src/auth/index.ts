export * from './limits';
export * from './sessions';
export * from './sign-in';
