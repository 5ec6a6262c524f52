import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { type ColorName, SPACING } from "@/shared/constants/theme";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";

type Props = { icon: IconName; message: string; color?: ColorName; numberOfLines?: number };

export function InlineMessage({ icon, message, color = "textSecondary", numberOfLines }: Props): ReactNode {
  return (
    <View style={styles.row}>
      <Icon name={icon} size={18} color={color} />
      <AppText variant="caption" color={color} numberOfLines={numberOfLines} style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: SPACING.sm },
  message: { flex: 1 },
});
