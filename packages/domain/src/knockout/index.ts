export * from './bracketConsistency';
export * from './generateBracket';
export * from './matchOutcome';
export * from './resolveBracket';
export * from './schedule';
export * from './seeding';
