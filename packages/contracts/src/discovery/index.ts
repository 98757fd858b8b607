export * from './blocks';
export * from './limits';
export * from './people';
export * from './reports';
export * from './requests';
