export * from './blocks';
export * from './contact-links';
export * from './limits';
export * from './people';
export * from './reports';
export * from './requests';
