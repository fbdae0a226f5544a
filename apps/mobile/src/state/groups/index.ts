export * from './groupsSlice';
