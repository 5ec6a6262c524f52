import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/shared/constants/theme";
import { useTheme } from "@/shared/hooks/use-theme";

import type { BodyFigure, BodyView, Site, ZoneAppearance } from "../sites.types";

import { BodyMapPanel } from "./BodyMapPanel";

type Props = { figure: BodyFigure; value: Site | undefined; onChange: (site: Site) => void };

/** Selects any one site of the catalogue. It extends over the horizontal padding of its card. */
export function SitePickerMap({ figure, value, onChange }: Props): ReactNode {
  const { colors } = useTheme();
  const [view, setView] = useState<BodyView>(value?.view ?? "front");

  function getZoneAppearance(site: Site): ZoneAppearance {
    if (site.id !== value?.id) return { fillColor: colors.controlTrack, isSelected: false };
    return { fillColor: colors.ready, markers: [{ kind: "selected" }], isSelected: true };
  }

  return (
    <View style={styles.map}>
      <BodyMapPanel
        figure={figure}
        view={view}
        getZoneAppearance={getZoneAppearance}
        onChangeView={setView}
        onPressSite={onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  map: { marginHorizontal: -SPACING.xl, marginTop: SPACING.sm },
});
