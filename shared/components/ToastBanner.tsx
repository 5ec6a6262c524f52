import type { ReactNode } from "react";
import { Animated, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { GRADIENTS, RADII, SHADOWS, SPACING } from "@/shared/constants/theme";
import { useAnnouncement } from "@/shared/hooks/use-announcement";
import { useSlideIn } from "@/shared/hooks/use-slide-in";
import { useTheme } from "@/shared/hooks/use-theme";

import { AppText } from "./AppText";
import { GradientBorder } from "./GradientBorder";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { TextButton } from "./TextButton";

export type ToastContent = {
  kind: "success" | "info" | "error";
  message: string;
  action?: { label: string; onPress: () => void };
};

type Props = { toast: ToastContent; onDismiss: () => void };

const APPEARANCE_BY_KIND = {
  success: { icon: "checkmark-circle", color: "accent", gradient: GRADIENTS.border },
  info: { icon: "information-circle", color: "accent", gradient: GRADIENTS.border },
  error: { icon: "alert-circle", color: "danger", gradient: GRADIENTS.danger },
} as const;

const HIDDEN_OFFSET = -120;

export function ToastBanner({ toast: { kind, message, action }, onDismiss }: Props): ReactNode {
  const { colors } = useTheme();
  const top = Math.max(useSafeAreaInsets().top, SPACING.sm);
  const translateY = useSlideIn(HIDDEN_OFFSET);
  const { icon, color, gradient } = APPEARANCE_BY_KIND[kind];
  useAnnouncement(message);

  function handleActionPress(): void {
    onDismiss();
    action?.onPress();
  }

  return (
    <Animated.View role="alert" style={[styles.banner, { top, transform: [{ translateY }] }]}>
      <GradientBorder gradient={gradient} radius={RADII.listCard} contentStyle={styles.content}>
        {/* Leading, over the screen title. A trailing action would receive taps meant for the track switch. */}
        {action && (
          <TextButton
            label={action.label}
            onPress={handleActionPress}
            style={[styles.action, { backgroundColor: colors.accentTint }]}
          />
        )}
        <Icon name={icon} color={color} />
        <AppText variant="captionStrong" style={styles.message}>
          {message}
        </AppText>
        <IconButton
          label="Dismiss message"
          icon="close"
          size={18}
          color="textSecondary"
          onPress={onDismiss}
        />
      </GradientBorder>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: "absolute",
    left: SPACING.lg,
    right: SPACING.lg,
    borderRadius: RADII.listCard,
    boxShadow: SHADOWS.overlay,
  },
  content: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: SPACING.lg,
    paddingVertical: SPACING.xxs,
  },
  message: { flex: 1, margin: SPACING.sm },
  action: {
    marginLeft: -SPACING.md,
    marginRight: SPACING.md,
    paddingHorizontal: SPACING.xl,
    borderRadius: RADII.control,
  },
});
