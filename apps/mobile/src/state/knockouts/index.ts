export * from './knockoutsSlice';
