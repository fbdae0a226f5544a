import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';

/** True for a mounted screen that the user cannot see. The player sheet hides no screen. */
export function useIsScreenHidden(): boolean {
  const isFocused = useIsFocused();
  const navigation = useNavigation();
  const stack = navigation.getParent<typeof navigation | undefined>() ?? navigation;
  const isSheetOpen = useSyncExternalStore(
    (onChange) => stack.addListener('state', onChange),
    () => stack.getState()?.routes.at(-1)?.name === 'PlayerDetail',
  );
  return !isFocused && !isSheetOpen;
}
