import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";

import type { Track } from "@/features/tracks/tracks.types";
import { AppText } from "@/shared/components/AppText";
import { Icon } from "@/shared/components/Icon";
import { OpacityPressable } from "@/shared/components/OpacityPressable";
import { useToast } from "@/shared/components/ToastHost";
import { SIZES, SPACING } from "@/shared/constants/theme";
import { useTheme } from "@/shared/hooks/use-theme";
import { useServices } from "@/shared/services/services-context";

import { useReminderPermission } from "./RemindersProvider";

type Props = { track: Track; style: StyleProp<ViewStyle> };

const LABEL = "Reminders off – enable in Settings";
const MIN_HEIGHT = 24;

/** Renders only while the track's reminder is on and notifications are not permitted. */
export function PermissionPrompt({ track, style }: Props): ReactNode {
  const { colors } = useTheme();
  const { linkOpener } = useServices();
  const showToast = useToast();
  const { permission, requestPermission } = useReminderPermission();

  async function enableNotifications(): Promise<void> {
    try {
      if (permission === "undetermined") await requestPermission();
      else await linkOpener.openSystemSettings();
    } catch {
      showToast({ kind: "info", message: "Allow notifications for Fallow in your phone's settings" });
    }
  }

  if (!track.reminderOn || permission === null || permission === "granted") return null;
  return (
    <OpacityPressable
      label={LABEL}
      hitSlop={{ top: SIZES.touchTarget - MIN_HEIGHT }}
      onPress={enableNotifications}
      style={[styles.prompt, { backgroundColor: colors.warningTint }, style]}
    >
      <Icon name="notifications-off" size={14} color="warning" />
      <AppText variant="footnoteStrong" color="warning" style={styles.label}>
        {LABEL}
      </AppText>
    </OpacityPressable>
  );
}

const styles = StyleSheet.create({
  prompt: {
    minHeight: MIN_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: SPACING.xl,
  },
  label: { flexShrink: 1 },
});
