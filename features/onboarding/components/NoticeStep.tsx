import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";

import { useBodyFigure } from "@/features/preferences/components/PreferencesProvider";
import type { HeatmapBand } from "@/features/rotation/rotation.types";
import { BodyMap } from "@/features/sites/components/BodyMap";
import { ActionButton } from "@/shared/components/ActionButton";
import { AppText } from "@/shared/components/AppText";
import { MedicalNoticeCard } from "@/shared/components/MedicalNoticeCard";
import { ScreenContent } from "@/shared/components/ScreenContent";
import { ScreenFooter } from "@/shared/components/ScreenFooter";
import { SPACING } from "@/shared/constants/theme";
import { useTheme } from "@/shared/hooks/use-theme";

type Props = { onAccept: () => void };

const ILLUSTRATION_BANDS: Record<string, HeatmapBand> = {
  abdomen_L_upper: "recent",
  thigh_R_upper: "resting",
  abdomen_R_lower: "recovering",
  upper_arm_L_outer: "recovering",
};

/** The height of everything but the illustration, which shrinks so that the notice needs no scrolling. */
const RESERVED_HEIGHT = 510;
const MIN_ILLUSTRATION_HEIGHT = 100;

export function NoticeStep({ onAccept }: Props): ReactNode {
  const { colors } = useTheme();
  const figure = useBodyFigure();
  const { height, fontScale } = useWindowDimensions();
  const illustrationHeight = height - RESERVED_HEIGHT * fontScale;
  return (
    <>
      <ScreenContent style={styles.content}>
        {illustrationHeight >= MIN_ILLUSTRATION_HEIGHT && (
          <BodyMap
            figure={figure}
            view="front"
            maxHeight={illustrationHeight}
            backgroundColor="background"
            getZoneAppearance={(site) => ({ fillColor: colors[ILLUSTRATION_BANDS[site.id] ?? "ready"] })}
          />
        )}
        <AppText role="heading" variant="display" color="accent" align="center">
          Fallow
        </AppText>
        <AppText color="textSecondary" align="center" style={styles.tagline}>
          Remember where your pump and sensor have been, and give each site a rest.
        </AppText>
        <MedicalNoticeCard />
      </ScreenContent>
      <ScreenFooter>
        <ActionButton label="I understand" onPress={onAccept} />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: "center", gap: SPACING.xs },
  tagline: { marginHorizontal: SPACING.xl, marginBottom: SPACING.lg },
});
