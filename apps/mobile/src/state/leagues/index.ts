export * from './importLeagues';
export * from './leaguesSlice';
