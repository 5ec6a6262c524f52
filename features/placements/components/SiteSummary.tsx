import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useBodyFigure } from "@/features/preferences/components/PreferencesProvider";
import { getRegion, SIDE_LABELS } from "@/features/sites/catalogue";
import { SiteThumbnail } from "@/features/sites/components/SiteThumbnail";
import type { Site } from "@/features/sites/sites.types";
import { AppText } from "@/shared/components/AppText";
import { SPACING } from "@/shared/constants/theme";

type Props = { site: Site; overline: string; badge: ReactNode };

export function SiteSummary({ site, overline, badge }: Props): ReactNode {
  const figure = useBodyFigure();
  return (
    <View style={styles.row}>
      <SiteThumbnail figure={figure} site={site} size={88} />
      <View style={styles.details}>
        <AppText variant="overline" color="textSecondary">
          {overline}
        </AppText>
        <AppText role="heading" variant="heading">
          {site.label}
        </AppText>
        <AppText variant="caption" color="textSecondary" style={styles.region}>
          {SIDE_LABELS[site.side]} side · {getRegion(site.regionId).label}
        </AppText>
        {badge}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-start", gap: SPACING.lg },
  details: { flex: 1, alignItems: "flex-start" },
  region: { marginBottom: SPACING.xs },
});
