import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

const THUMB_TRAVEL_DP = 18;
const TOGGLE_DURATION_MS = 100;

/** The indicator only: the enclosing row has the role, the state and the press handler. */
export function Switch({ isOn }: { isOn: boolean }): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <View
      className={`h-7 w-[46px] items-start justify-center rounded-pill border px-0.5 ${isOn ? 'border-accent bg-accent' : 'border-outline bg-surfaceRaised'}`}
    >
      <Animated.View
        style={{
          transform: [{ translateX: isOn ? THUMB_TRAVEL_DP : 0 }],
          transitionProperty: 'transform',
          transitionDuration: isMotionReduced ? 0 : TOGGLE_DURATION_MS,
        }}
      >
        <View className={`h-[22px] w-[22px] rounded-pill ${isOn ? 'bg-onAccent' : 'bg-outline'}`} />
      </Animated.View>
    </View>
  );
}
