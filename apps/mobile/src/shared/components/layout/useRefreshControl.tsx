import { type ReactElement, useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useThemeColors } from '../../styles/colors';

/** The spinner follows the promise that `onRefresh` returns, so a background poll never shows it. */
export function useRefreshControl(
  onRefresh: (() => unknown) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const colors = useThemeColors();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) {
    return undefined;
  }
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={() => {
        setIsRefreshing(true);
        void Promise.allSettled([onRefresh()]).then(() => setIsRefreshing(false));
      }}
      tintColor={colors.progressFill}
      colors={[colors.progressFill]}
      progressBackgroundColor={colors.surfaceRaised}
    />
  );
}
