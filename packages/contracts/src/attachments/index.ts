export * from './attachment';
export * from './endpoints';
export * from './limits';
export * from './receipt-image-size';
