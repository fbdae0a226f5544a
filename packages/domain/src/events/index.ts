export * from './buildGoalNotification';
export * from './detectRoundEvents';
export * from './formatNameList';
export * from './matchMinute';
