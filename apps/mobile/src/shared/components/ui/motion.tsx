import type { ReactElement, ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import Animated, { type CSSStyle, cubicBezier, useReducedMotion } from 'react-native-reanimated';

const ENTRANCE: CSSStyle<ViewStyle> = {
  animationName: {
    from: { opacity: 0, transform: [{ translateY: 8 }] },
    to: { opacity: 1, transform: [{ translateY: 0 }] },
  },
  animationDuration: '320ms',
  animationTimingFunction: cubicBezier(0.33, 1, 0.68, 1),
};

const PULSE: CSSStyle<ViewStyle> = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.4 } },
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
  animationTimingFunction: 'ease-in-out',
};

interface MotionProps {
  style?: ViewStyle;
  children: ReactNode;
}

export function Entrance({ style, children }: MotionProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  return <Animated.View style={[style, !isMotionReduced && ENTRANCE]}>{children}</Animated.View>;
}

export function Pulse({
  durationMs,
  style,
  children,
}: MotionProps & { durationMs: number }): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View style={[style, !isMotionReduced && { ...PULSE, animationDuration: durationMs }]}>
      {children}
    </Animated.View>
  );
}
