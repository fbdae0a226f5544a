export * from './findScoreCorrections';
export * from './scoreCorrection';
