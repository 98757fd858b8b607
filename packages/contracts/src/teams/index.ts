export * from './invites';
export * from './limits';
export * from './members';
export * from './roles';
export * from './teams';
