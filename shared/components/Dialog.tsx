import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { GRADIENTS, RADII, SPACING } from "@/shared/constants/theme";

import { ActionButton } from "./ActionButton";
import { AppText } from "./AppText";
import { GradientBorder } from "./GradientBorder";
import { KeyboardAvoidingArea } from "./KeyboardAvoidingArea";
import { OverlayModal } from "./OverlayModal";
import { Scrim } from "./Scrim";

type Props = {
  title: string;
  message: string;
  isDestructive?: boolean;
  isAnimated?: boolean;
  isCancelDisabled?: boolean;
  cancelLabel?: string;
  onCancel: () => void;
  /** The inputs and actions above the cancel button. They stay visible while the message scrolls. */
  children: ReactNode;
};

export function Dialog({
  title,
  message,
  isDestructive = false,
  isAnimated = true,
  isCancelDisabled = false,
  cancelLabel = "Cancel",
  onCancel,
  children,
}: Props): ReactNode {
  const insets = useSafeAreaInsets();

  function requestCancel(): void {
    if (!isCancelDisabled) onCancel();
  }

  return (
    <OverlayModal animationType={isAnimated ? "fade" : "none"} onRequestClose={requestCancel}>
      <Scrim onPress={requestCancel} />
      <KeyboardAvoidingArea style={styles.container} onAccessibilityEscape={requestCancel}>
        <GradientBorder
          gradient={isDestructive ? GRADIENTS.danger : GRADIENTS.border}
          radius={RADII.tile}
          style={[
            styles.dialog,
            { marginTop: insets.top + SPACING.sm, marginBottom: insets.bottom + SPACING.sm },
          ]}
          contentStyle={styles.content}
        >
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.section}>
            <AppText role="heading" variant="heading" align="center">
              {title}
            </AppText>
            <AppText color="textSecondary" align="center">
              {message}
            </AppText>
          </ScrollView>
          <View style={styles.section}>
            {children}
            <ActionButton
              variant="secondary"
              label={cancelLabel}
              disabled={isCancelDisabled}
              onPress={onCancel}
            />
          </View>
        </GradientBorder>
      </KeyboardAvoidingArea>
    </OverlayModal>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: SPACING.xl,
    pointerEvents: "box-none",
  },
  dialog: { width: "100%", maxWidth: 340, flexShrink: 1 },
  content: { padding: 20, gap: SPACING.xl },
  section: { gap: SPACING.md },
});
