import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { usePauseToggle } from "@/features/sites/hooks/use-pause-toggle";
import { formatPauseEnd } from "@/features/sites/site-pauses.utils";
import type { Site } from "@/features/sites/sites.types";
import { AppText } from "@/shared/components/AppText";
import { CheckIndicator } from "@/shared/components/CheckIndicator";
import { OpacityPressable } from "@/shared/components/OpacityPressable";
import { TextButton } from "@/shared/components/TextButton";
import { SIZES, SPACING } from "@/shared/constants/theme";
import type { Instant } from "@/shared/utils/instant";
import { capitalizeText } from "@/shared/utils/text-format";

type Props = {
  site: Site;
  isEnabled: boolean;
  pausedUntil: Instant | null;
  onChange: (isEnabled: boolean) => void;
};

export function SiteChecklistRow({ site, isEnabled, pausedUntil, onChange }: Props): ReactNode {
  const { togglePause, pauseDialog } = usePauseToggle(site, pausedUntil !== null);
  const pauseAction = pausedUntil ? "Resume" : "Pause";
  return (
    <View style={styles.row}>
      <OpacityPressable
        role="checkbox"
        label={site.label}
        aria-checked={isEnabled}
        onPress={() => onChange(!isEnabled)}
        style={styles.checkbox}
      >
        <CheckIndicator state={isEnabled} />
        <View style={styles.text}>
          <AppText>{site.label}</AppText>
          {pausedUntil && (
            <AppText variant="caption" color="warning">
              {capitalizeText(formatPauseEnd(pausedUntil))}
            </AppText>
          )}
        </View>
      </OpacityPressable>
      <TextButton
        label={pauseAction}
        accessibilityLabel={`${pauseAction} ${site.label}`}
        color={pausedUntil ? "accent" : "textSecondary"}
        onPress={togglePause}
        style={styles.pauseButton}
      />
      {pauseDialog}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", paddingLeft: SPACING.lg },
  checkbox: {
    flex: 1,
    minHeight: SIZES.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingVertical: 6,
  },
  text: { flex: 1 },
  pauseButton: { justifyContent: "flex-end" },
});
