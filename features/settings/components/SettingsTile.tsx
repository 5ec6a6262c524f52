import { type Href, router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/shared/components/AppText";
import { GradientPressable } from "@/shared/components/GradientPressable";
import { Icon, type IconName } from "@/shared/components/Icon";
import { RADII, SPACING } from "@/shared/constants/theme";

type Props = { icon: IconName; title: string; summary: string; href: Href };

export function SettingsTile({ icon, title, summary, href }: Props): ReactNode {
  return (
    <GradientPressable
      label={`${title}, ${summary}`}
      radius={RADII.tile}
      onPress={() => router.navigate(href)}
      style={styles.tile}
      contentStyle={styles.content}
    >
      <Icon name={icon} size={32} />
      <AppText variant="label" align="center" style={styles.title}>
        {title}
      </AppText>
      <AppText variant="caption" color="textSecondary" align="center">
        {summary}
      </AppText>
    </GradientPressable>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, minHeight: 132 },
  content: { alignItems: "center", justifyContent: "center", gap: SPACING.xxs, padding: SPACING.sm },
  title: { marginTop: SPACING.xs },
});
