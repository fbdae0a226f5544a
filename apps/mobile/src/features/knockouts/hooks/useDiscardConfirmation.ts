import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';

interface DiscardConfirmation {
  isVisible: boolean;
  confirmDiscard: () => void;
  cancelDiscard: () => void;
  /** Leaves the screen without the confirmation. */
  leaveScreen: (action: NavigationAction) => void;
}

/** Holds back any navigation that would remove the screen while `hasChanges`. */
export function useDiscardConfirmation(hasChanges: boolean): DiscardConfirmation {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isLeavingRef = useRef(false);

  // React Navigation lets the action through when it is dispatched again from `data`.
  usePreventRemove(hasChanges, ({ data }) => {
    if (isLeavingRef.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  return {
    isVisible: blockedAction !== null,
    confirmDiscard() {
      setBlockedAction(null);
      if (blockedAction) navigation.dispatch(blockedAction);
    },
    cancelDiscard: () => setBlockedAction(null),
    leaveScreen(action) {
      if (isLeavingRef.current) return;
      isLeavingRef.current = true;
      navigation.dispatch(action);
    },
  };
}
