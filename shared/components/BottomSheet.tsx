import type { ReactNode } from "react";
import { Animated, KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { RADII, SIZES, SPACING } from "@/shared/constants/theme";
import { animateToOrigin, useSlideIn } from "@/shared/hooks/use-slide-in";
import { useTheme } from "@/shared/hooks/use-theme";

import { Scrim } from "./Scrim";
import { ToastHost } from "./ToastHost";

type Props = { onRequestClose: () => void; children: ReactNode };

const HIDDEN_OFFSET = 480;
const CLOSE_DISTANCE = 90;
const CLOSE_VELOCITY = 900;

/** The content of a transparent modal. On Android, gestures in a modal need their own root view. */
export function BottomSheet({ onRequestClose, children }: Props): ReactNode {
  const { colors } = useTheme();
  const marginTop = useSafeAreaInsets().top + SPACING.sm;
  const translateY = useSlideIn(HIDDEN_OFFSET);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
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
        <KeyboardAvoidingView behavior="padding" style={styles.container}>
          <Animated.View
            role="dialog"
            aria-modal
            onAccessibilityEscape={onRequestClose}
            style={[
              styles.sheet,
              { backgroundColor: colors.surface, marginTop, transform: [{ translateY }] },
            ]}
          >
            {children}
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false} style={styles.dragArea}>
                <View style={[styles.handle, { backgroundColor: colors.controlTrack }]} />
              </View>
            </GestureDetector>
          </Animated.View>
        </KeyboardAvoidingView>
      </ToastHost>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: "flex-end", pointerEvents: "box-none" },
  sheet: {
    flexShrink: 1,
    paddingTop: SPACING.xxl,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  // Covers the handle and the heading below it, which has no controls.
  dragArea: {
    position: "absolute",
    top: 0,
    left: 0,
    right: 0,
    height: 2 * SIZES.touchTarget,
    alignItems: "center",
  },
  handle: { width: 36, height: 5, marginTop: SPACING.md, borderRadius: RADII.pill },
});
