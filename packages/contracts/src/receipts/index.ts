export * from './currencies';
export * from './details';
export * from './endpoints';
export * from './limits';
export * from './line-item-mismatch';
export * from './money';
export * from './parse-amount';
export * from './receipt';
