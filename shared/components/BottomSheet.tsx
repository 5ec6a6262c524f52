import type { ReactNode } from "react";
import { Animated, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { RADII, SPACING } from "@/shared/constants/theme";
import { animateToOrigin, useSlideIn } from "@/shared/hooks/use-slide-in";
import { useTheme } from "@/shared/hooks/use-theme";

import { KeyboardAvoidingArea } from "./KeyboardAvoidingArea";
import { Scrim } from "./Scrim";
import { ToastHost } from "./ToastHost";

type Props = { onRequestClose: () => void; children: ReactNode };

const HIDDEN_OFFSET = 480;
/** More than a ScrollView needs, so that content which overflows scrolls instead. */
const DRAG_START_DISTANCE = 20;
const CLOSE_DISTANCE = 90;
const CLOSE_VELOCITY = 900;

/** The content of a transparent modal. On Android, gestures in a modal need their own root view. */
export function BottomSheet({ onRequestClose, children }: Props): ReactNode {
  const { colors } = useTheme();
  const marginTop = useSafeAreaInsets().top + SPACING.sm;
  const translateY = useSlideIn(HIDDEN_OFFSET);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(DRAG_START_DISTANCE)
    .onUpdate(({ translationY }) => translateY.setValue(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > CLOSE_DISTANCE || velocityY > CLOSE_VELOCITY) onRequestClose();
      // The request can be refused, for example by UnsavedChangesGuard.
      void animateToOrigin(translateY);
    });

  return (
    <GestureHandlerRootView>
      <ToastHost>
        <Scrim onPress={onRequestClose} />
        <KeyboardAvoidingArea style={styles.container}>
          <GestureDetector gesture={dragGesture}>
            <Animated.View
              role="dialog"
              aria-modal
              onAccessibilityEscape={onRequestClose}
              style={[
                styles.sheet,
                { backgroundColor: colors.surface, marginTop, transform: [{ translateY }] },
              ]}
            >
              <View style={[styles.handle, { backgroundColor: colors.controlTrack }]} />
              {children}
            </Animated.View>
          </GestureDetector>
        </KeyboardAvoidingArea>
      </ToastHost>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: "flex-end", pointerEvents: "box-none" },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  handle: { alignSelf: "center", width: 36, height: 5, marginVertical: SPACING.md, borderRadius: RADII.pill },
});
