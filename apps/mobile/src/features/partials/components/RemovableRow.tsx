import { type ReactElement, type ReactNode, useLayoutEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon, Text, Touchable } from '@/shared/components';
import { playHaptic } from '@/shared/utils/haptics';

const REMOVE_THRESHOLD_DP = 96;
const REMOVE_ACTION_NAME = 'remove';

function RemoveBackdrop(): ReactElement {
  const { t } = useTranslation();
  return (
    <View aria-hidden className="flex-1 flex-row items-center justify-end gap-1.5 bg-negative px-4">
      <Icon name="trash-outline" size={18} color="surface" />
      <Text variant="label" weight="bold" color="surface">
        {t('common.actions.remove')}
      </Text>
    </View>
  );
}

const renderRemoveBackdrop = (): ReactElement => <RemoveBackdrop />;

interface RemovableRowProps {
  rowId: number;
  accessibilityLabel: string;
  isHighlighted: boolean;
  onPress: () => void;
  onRemove: () => void;
  children: ReactNode;
}

/** A pressable row that a left swipe, or a screen-reader action, removes. */
export function RemovableRow({
  rowId,
  accessibilityLabel,
  isHighlighted,
  onPress,
  onRemove,
  children,
}: RemovableRowProps): ReactElement {
  const { t } = useTranslation();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const isSwipingRef = useRef(false);

  // The list recycles this view, and a swipe must not carry over to another row.
  useLayoutEffect(() => {
    if (isSwipingRef.current) {
      isSwipingRef.current = false;
      swipeableRef.current?.reset();
    }
  }, [rowId]);

  return (
    <Swipeable
      ref={swipeableRef}
      rightThreshold={REMOVE_THRESHOLD_DP}
      renderRightActions={renderRemoveBackdrop}
      onSwipeableOpenStartDrag={() => {
        isSwipingRef.current = true;
      }}
      onSwipeableClose={() => {
        isSwipingRef.current = false;
      }}
      onSwipeableWillOpen={() => playHaptic('impact')}
      onSwipeableOpen={() => {
        if (isSwipingRef.current) onRemove();
      }}
    >
      <View className={isHighlighted ? 'bg-accentSubtle' : 'bg-surface'}>
        <Touchable
          accessibilityLabel={accessibilityLabel}
          accessibilityActions={[{ name: REMOVE_ACTION_NAME, label: t('common.actions.remove') }]}
          onAccessibilityAction={({ nativeEvent }) => {
            if (nativeEvent.actionName === REMOVE_ACTION_NAME) onRemove();
          }}
          onPress={() => {
            if (!isSwipingRef.current) onPress();
          }}
          className="min-h-[57px] flex-row items-center gap-2 py-2 pl-2.5 pr-3"
        >
          {children}
        </Touchable>
      </View>
    </Swipeable>
  );
}
