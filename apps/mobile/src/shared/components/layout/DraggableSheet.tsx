import type { ReactElement, ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const DRAG_START_DISTANCE_DP = 10;
const DISMISS_DISTANCE_DP = 80;
const FLEXIBLE_HEIGHT_STYLE: ViewStyle = { flexGrow: 1, flexShrink: 1 };

interface DraggableSheetProps {
  header: ReactNode;
  /** Called after a downward drag of the header. Without it, the sheet does not move. */
  onDismiss?: () => void;
  children: ReactNode;
}

export function DraggableSheet({ header, onDismiss, children }: DraggableSheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const offsetY = useSharedValue(0);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .enabled(onDismiss !== undefined)
    .activeOffsetY(DRAG_START_DISTANCE_DP)
    .onUpdate(({ translationY }) => offsetY.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      offsetY.set(withTiming(0));
      if (translationY > DISMISS_DISTANCE_DP) onDismiss?.();
    });
  return (
    <Animated.View style={[FLEXIBLE_HEIGHT_STYLE, offsetStyle]}>
      <View
        className="shrink grow rounded-t-sheet bg-surface"
        style={{ paddingBottom: insets.bottom }}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false}>
            <View className="mt-2.5 h-1 w-[42px] self-center rounded-pill bg-outline" />
            {header}
          </View>
        </GestureDetector>
        {children}
      </View>
    </Animated.View>
  );
}
