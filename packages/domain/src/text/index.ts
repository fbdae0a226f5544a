export * from './formatNumbers';
export * from './normalizeText';
