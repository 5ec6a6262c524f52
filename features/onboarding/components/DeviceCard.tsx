import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { WearPresetChips } from "@/features/tracks/components/WearPresetChips";
import type { Track, TrackId } from "@/features/tracks/tracks.types";
import { TRACK_ICONS, TRACK_LABELS } from "@/features/tracks/tracks.utils";
import { AppText } from "@/shared/components/AppText";
import { CheckIndicator } from "@/shared/components/CheckIndicator";
import { Divider } from "@/shared/components/Divider";
import { GradientBorder } from "@/shared/components/GradientBorder";
import { IconDisc } from "@/shared/components/IconDisc";
import { OpacityPressable } from "@/shared/components/OpacityPressable";
import { GRADIENTS, RADII, SPACING } from "@/shared/constants/theme";
import { useTheme } from "@/shared/hooks/use-theme";

import type { TrackAnswers } from "../onboarding.types";

type Props = { track: Track; onChange: (changes: TrackAnswers) => void };

const DESCRIPTIONS: Record<TrackId, string> = { pump: "Infusion set or pod", cgm: "Glucose sensor" };

export function DeviceCard({ track, onChange }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <GradientBorder
      gradient={track.enabled ? GRADIENTS.border : [colors.divider, colors.divider]}
      radius={RADII.tile}
    >
      <OpacityPressable
        role="checkbox"
        label={TRACK_LABELS[track.id]}
        aria-checked={track.enabled}
        onPress={() => onChange({ enabled: !track.enabled })}
        style={styles.header}
      >
        <IconDisc icon={TRACK_ICONS[track.id]} size={56} />
        <View style={styles.titles}>
          <AppText variant="subheading">{TRACK_LABELS[track.id]}</AppText>
          <AppText variant="caption" color="textSecondary">
            {DESCRIPTIONS[track.id]}
          </AppText>
        </View>
        <CheckIndicator state={track.enabled} />
      </OpacityPressable>
      {track.enabled && (
        <View style={styles.wearLength}>
          <Divider />
          <AppText variant="bodyStrong" style={styles.question}>
            I change it every
          </AppText>
          <WearPresetChips
            trackId={track.id}
            wearHours={track.wearHours}
            onChange={(wearHours) => onChange({ wearHours })}
          />
        </View>
      )}
    </GradientBorder>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: SPACING.lg, padding: SPACING.xl },
  titles: { flex: 1 },
  wearLength: { gap: SPACING.xs, paddingHorizontal: SPACING.xl, paddingBottom: SPACING.lg },
  question: { marginTop: SPACING.sm },
});
