import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/shared/constants/theme";

import { AppText } from "./AppText";
import type { IconName } from "./Icon";
import { IconDisc } from "./IconDisc";

export type MessageHeaderProps = {
  icon: IconName;
  tone?: "accent" | "danger";
  title: string;
  message: string;
};

export function MessageHeader({ icon, tone, title, message }: MessageHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <IconDisc icon={icon} tone={tone} size={72} />
      <AppText role="heading" variant="heading" align="center" style={styles.title}>
        {title}
      </AppText>
      <AppText color="textSecondary" align="center">
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: "center", gap: SPACING.sm },
  title: { marginTop: SPACING.xs },
});
