import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";

import { useBodyFigure } from "@/features/preferences/components/PreferencesProvider";
import { BodyMapPair } from "@/features/sites/components/BodyMapPair";
import type { Site, ZoneAppearance } from "@/features/sites/sites.types";
import { Card } from "@/shared/components/Card";
import { SPACING } from "@/shared/constants/theme";
import { useTheme } from "@/shared/hooks/use-theme";

import type { SiteSelectionProps } from "../settings.types";

const WINDOW_HEIGHT_FRACTION = 0.24;

/** Hidden from screen readers, because the checklist has the same controls. */
export function AreaSelectionMap({ enabledSiteIds, onChange }: SiteSelectionProps): ReactNode {
  const { colors } = useTheme();
  const figure = useBodyFigure();
  const maxHeight = useWindowDimensions().height * WINDOW_HEIGHT_FRACTION;

  function getZoneAppearance(site: Site): ZoneAppearance {
    if (!enabledSiteIds.includes(site.id)) return { fillColor: colors.disabledZone };
    return { fillColor: colors.ready, markers: [{ kind: "selected" }] };
  }

  return (
    <Card aria-hidden style={styles.card}>
      <BodyMapPair
        figure={figure}
        maxHeight={maxHeight}
        getZoneAppearance={getZoneAppearance}
        onPressSite={({ id }) => onChange([id], !enabledSiteIds.includes(id))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: SPACING.xl, marginTop: SPACING.xs, marginBottom: 6, paddingVertical: SPACING.md },
});
