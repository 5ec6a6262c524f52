import type { ReactNode } from "react";
import { Animated, StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { RADII, SPACING } from "@/shared/constants/theme";
import { useSlideIn } from "@/shared/hooks/use-slide-in";
import { useTheme } from "@/shared/hooks/use-theme";

import { KeyboardAvoidingArea } from "./KeyboardAvoidingArea";
import { Scrim } from "./Scrim";
import { SheetContext, SheetDragArea } from "./SheetDragArea";
import { ToastHost, useDismissToastOnFocus } from "./ToastHost";

type Props = { onRequestClose: () => void; children: ReactNode };

const HIDDEN_OFFSET = 480;

/** The content of a transparent modal. On Android, gestures in a modal need their own root view. */
export function BottomSheet({ onRequestClose, children }: Props): ReactNode {
  const { colors } = useTheme();
  const marginTop = useSafeAreaInsets().top + SPACING.sm;
  const translateY = useSlideIn(HIDDEN_OFFSET);
  useDismissToastOnFocus();

  return (
    <GestureHandlerRootView>
      <ToastHost>
        <Scrim onPress={onRequestClose} />
        <KeyboardAvoidingArea style={styles.container}>
          <Animated.View
            role="dialog"
            onAccessibilityEscape={onRequestClose}
            style={[
              styles.sheet,
              { backgroundColor: colors.surface, marginTop, transform: [{ translateY }] },
            ]}
          >
            <SheetContext value={{ translateY, onRequestClose }}>
              <SheetDragArea>
                <View style={[styles.handle, { backgroundColor: colors.controlTrack }]} />
              </SheetDragArea>
              {children}
            </SheetContext>
          </Animated.View>
        </KeyboardAvoidingArea>
      </ToastHost>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: "flex-end", pointerEvents: "box-none" },
  sheet: { flexShrink: 1, borderTopLeftRadius: RADII.sheet, borderTopRightRadius: RADII.sheet },
  handle: { alignSelf: "center", width: 36, height: 5, marginVertical: SPACING.md, borderRadius: RADII.pill },
});
