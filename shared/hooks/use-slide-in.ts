import { useEffect, useState } from "react";
import { AccessibilityInfo, Animated, Easing } from "react-native";

const SLIDE_DURATION_MS = 220;

/** Animates `offset` to 0, or sets it immediately under Reduce Motion. */
export async function animateToOrigin(offset: Animated.Value): Promise<void> {
  const duration = (await AccessibilityInfo.isReduceMotionEnabled()) ? 0 : SLIDE_DURATION_MS;
  Animated.timing(offset, {
    toValue: 0,
    duration,
    easing: Easing.out(Easing.cubic),
    useNativeDriver: true,
  }).start();
}

/** A translation that starts at `initialOffset` and animates to 0 on mount. */
export function useSlideIn(initialOffset: number): Animated.Value {
  const [offset] = useState(() => new Animated.Value(initialOffset));
  useEffect(() => {
    void animateToOrigin(offset);
  }, [offset]);
  return offset;
}
