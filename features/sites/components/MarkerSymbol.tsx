import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/shared/components/AppText";
import { Icon } from "@/shared/components/Icon";
import { RADII } from "@/shared/constants/theme";
import { useTheme } from "@/shared/hooks/use-theme";

import type { ZoneMarker } from "../sites.types";

type Props = { marker: ZoneMarker };

/** Marker text ignores the font scale, because its zone has a fixed size. */
export function MarkerSymbol({ marker }: Props): ReactNode {
  const { colors } = useTheme();
  switch (marker.kind) {
    case "current":
      return (
        <View style={[styles.disc, { backgroundColor: colors.onFill }]}>
          <View style={[styles.dot, { backgroundColor: colors.onZone }]} />
        </View>
      );
    case "paused":
      return (
        <View style={[styles.disc, { backgroundColor: colors.onZone }]}>
          <Icon name="pause" size={12} color="onFill" />
        </View>
      );
    case "selected":
      return <Icon name="checkmark" size={14} color="onZone" />;
    case "suggestion":
      return (
        <View style={[styles.disc, { backgroundColor: colors.accentFill }]}>
          <AppText variant="footnoteStrong" color="onFill" allowFontScaling={false}>
            {marker.rank}
          </AppText>
        </View>
      );
    case "elapsedDays":
      return (
        <AppText variant="footnoteStrong" color="onZone" allowFontScaling={false}>
          {marker.elapsedDays}d
        </AppText>
      );
    case "count":
      // The background keeps a count readable where it is wider than its zone.
      return (
        <View style={[styles.countBadge, { backgroundColor: marker.backgroundColor }]}>
          <AppText
            variant="footnoteStrong"
            allowFontScaling={false}
            style={[{ color: marker.color }, marker.count >= 100 && styles.longCount]}
          >
            {marker.count}
          </AppText>
        </View>
      );
  }
}

const styles = StyleSheet.create({
  disc: { width: 19, height: 19, borderRadius: RADII.pill, alignItems: "center", justifyContent: "center" },
  countBadge: { borderRadius: 4 },
  longCount: { fontSize: 8 },
  dot: { width: 9, height: 9, borderRadius: RADII.pill },
});
