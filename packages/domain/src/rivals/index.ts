export * from './adjacentPointDifferences';
export * from './ownershipDifferences';
