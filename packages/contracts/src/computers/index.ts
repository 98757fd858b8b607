export * from './activity';
export * from './computer';
export * from './endpoints';
export * from './events';
export * from './limits';
export * from './provider-link';
export * from './providers';
export * from './rules';
