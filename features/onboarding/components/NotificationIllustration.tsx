import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { REMINDER_BODY } from "@/features/reminders/reminders.utils";
import { AppLogo } from "@/shared/components/AppLogo";
import { AppText } from "@/shared/components/AppText";
import { Card } from "@/shared/components/Card";
import { DiagonalGradient } from "@/shared/components/DiagonalGradient";
import { Icon } from "@/shared/components/Icon";
import { GRADIENTS, RADII, SHADOWS, SPACING } from "@/shared/constants/theme";

export function NotificationIllustration(): ReactNode {
  return (
    <DiagonalGradient aria-hidden gradient={GRADIENTS.activeTab} style={styles.backdrop}>
      <Icon name="notifications" size={64} color="onFill" />
      <Card style={styles.notification}>
        <AppLogo size={40} />
        <View style={styles.text}>
          <AppText variant="captionStrong">Pump site change due in 2 hours</AppText>
          <AppText variant="caption" color="textSecondary">
            {REMINDER_BODY}
          </AppText>
        </View>
      </Card>
    </DiagonalGradient>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.xl,
    padding: SPACING.xl,
    borderRadius: RADII.tile,
  },
  notification: {
    alignSelf: "stretch",
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.lg,
    boxShadow: SHADOWS.overlay,
  },
  text: { flex: 1 },
});
