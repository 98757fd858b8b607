export * from './operator';
export * from './personal-data';
export * from './profile';
