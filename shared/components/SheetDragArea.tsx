import { createContext, type ReactNode } from "react";
import { type Animated, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { useRequiredContext } from "@/shared/hooks/use-required-context";
import { animateToOrigin } from "@/shared/hooks/use-slide-in";

type Props = { children: ReactNode };

type SheetControls = { translateY: Animated.Value; onRequestClose: () => void };

/** Below the 8 to 10 pt at which an enclosing ScrollView takes over the touch. */
const START_DISTANCE = 6;
const CLOSE_DISTANCE = 90;
const CLOSE_VELOCITY = 900;

export const SheetContext = createContext<SheetControls | null>(null);

/** A part of a BottomSheet that drags it down. It must contain no controls. */
export function SheetDragArea({ children }: Props): ReactNode {
  const { translateY, onRequestClose } = useRequiredContext(SheetContext, "BottomSheet");
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(START_DISTANCE)
    .failOffsetY(-START_DISTANCE)
    .onUpdate(({ translationY }) => translateY.setValue(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }, isCompleted) => {
      if (isCompleted && (translationY > CLOSE_DISTANCE || velocityY > CLOSE_VELOCITY)) onRequestClose();
      // The request can be refused, for example by UnsavedChangesGuard.
      void animateToOrigin(translateY);
    });

  return (
    <GestureDetector gesture={dragGesture}>
      <View collapsable={false}>{children}</View>
    </GestureDetector>
  );
}
