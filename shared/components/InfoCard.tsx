import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/shared/constants/theme";

import { AppText } from "./AppText";
import { Card } from "./Card";
import { Icon, type IconName } from "./Icon";

type Props = { icon: IconName; title: string; message: string };

export function InfoCard({ icon, title, message }: Props): ReactNode {
  return (
    <Card>
      <View style={styles.header}>
        <Icon name={icon} />
        <AppText role="heading" variant="label" style={styles.title}>
          {title}
        </AppText>
      </View>
      <AppText color="textSecondary">{message}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  title: { flex: 1 },
});
