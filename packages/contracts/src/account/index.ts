export * from './personal-data';
export * from './profile';
