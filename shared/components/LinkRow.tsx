import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";

import { SIZES, SPACING } from "@/shared/constants/theme";
import { useTheme } from "@/shared/hooks/use-theme";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { OpacityPressable } from "./OpacityPressable";
import { SpacedRow } from "./SpacedRow";

type Props = {
  icon: IconName;
  label: string;
  value?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  onPress: () => void;
};

export function LinkRow({
  icon,
  label,
  value,
  isDestructive = false,
  isBusy = false,
  onPress,
}: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <OpacityPressable
      label={value ? `${label}, ${value}` : label}
      aria-busy={isBusy}
      onPress={onPress}
      style={styles.row}
    >
      <Icon name={icon} color={isDestructive ? "danger" : "accent"} />
      <SpacedRow style={styles.text}>
        <AppText variant="bodyStrong" color={isDestructive ? "danger" : "text"}>
          {label}
        </AppText>
        {value !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {value}
          </AppText>
        )}
      </SpacedRow>
      {isBusy ? (
        <ActivityIndicator color={colors.accent} />
      ) : (
        <Icon name="chevron-forward" size={18} color="textSecondary" />
      )}
    </OpacityPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.control - 2,
    flexDirection: "row",
    alignItems: "center",
    paddingVertical: SPACING.sm,
  },
  text: { flex: 1, marginLeft: SPACING.md, marginRight: SPACING.xs },
});
