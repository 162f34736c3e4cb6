import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Animated, type StyleProp, type ViewStyle } from 'react-native';

import { useReducedMotion } from './useReducedMotion';

interface PulseProps {
  delayMs?: number;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

const FADE = { duration: 500, useNativeDriver: true, isInteraction: false };

/** A view whose opacity loops, unless the user prefers reduced motion. */
export function Pulse({ delayMs = 0, style, children }: PulseProps): ReactElement {
  const [opacity] = useState(() => new Animated.Value(1));
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (isMotionReduced) return undefined;
    const cycle = Animated.sequence([
      Animated.timing(opacity, { ...FADE, toValue: 0.35 }),
      Animated.timing(opacity, { ...FADE, toValue: 1 }),
    ]);
    const animation = Animated.sequence([Animated.delay(delayMs), Animated.loop(cycle)]);
    animation.start();
    return () => animation.stop();
  }, [delayMs, isMotionReduced, opacity]);

  return <Animated.View style={[style, { opacity }]}>{children}</Animated.View>;
}
