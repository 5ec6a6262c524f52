import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { SiteStatus } from "@/features/rotation/rotation.types";
import { MarkerSymbol } from "@/features/sites/components/MarkerSymbol";
import { AppText } from "@/shared/components/AppText";
import { GradientPressable } from "@/shared/components/GradientPressable";
import { SPACING } from "@/shared/constants/theme";
import { capitalizeText } from "@/shared/utils/text-format";

import { formatLastUse } from "../home.utils";

type Props = { status: SiteStatus; rank: number; onPress: () => void };

export function SuggestionChip({ status: { site, elapsedDays }, rank, onPress }: Props): ReactNode {
  const lastUse = formatLastUse(elapsedDays);
  return (
    <GradientPressable
      label={`Suggestion ${rank}: ${site.label}, ${lastUse}`}
      onPress={onPress}
      style={styles.chip}
      contentStyle={styles.content}
    >
      <AppText variant="captionStrong" style={styles.siteLabel}>
        {site.label}
      </AppText>
      <View style={styles.footer}>
        <MarkerSymbol marker={{ kind: "suggestion", rank }} />
        <AppText variant="footnote" color="textSecondary" style={styles.lastUse}>
          {capitalizeText(lastUse)}
        </AppText>
      </View>
    </GradientPressable>
  );
}

const styles = StyleSheet.create({
  chip: { flexGrow: 1, minHeight: 66 },
  content: {
    justifyContent: "space-between",
    gap: SPACING.xxs,
    paddingLeft: SPACING.sm,
    paddingRight: SPACING.xxs,
    paddingVertical: 5,
  },
  siteLabel: { lineHeight: 15 },
  footer: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
  lastUse: { flex: 1 },
});
