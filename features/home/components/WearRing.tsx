import { type ReactNode, useId } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Defs, LinearGradient, Stop } from "react-native-svg";

import type { WearStatus } from "@/features/rotation/rotation.types";
import { AppText } from "@/shared/components/AppText";
import { Icon, type IconName } from "@/shared/components/Icon";
import { GRADIENTS } from "@/shared/constants/theme";
import { useTheme } from "@/shared/hooks/use-theme";

import { formatRingDuration } from "../home.utils";

/** `idleIcon` is shown when `wearStatus` is null. */
type Props = { wearStatus: WearStatus | null; idleIcon: IconName };

const SIZE = 66;
const CENTER = SIZE / 2;
const STROKE_WIDTH = 7;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = { cx: CENTER, cy: CENTER, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: "none" };

const GRADIENT_BY_STATE = { active: GRADIENTS.border, dueSoon: GRADIENTS.warning, overdue: GRADIENTS.danger };

export function WearRing({ wearStatus, idleIcon }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={SIZE} height={SIZE}>
        <Circle {...CIRCLE_PROPS} stroke={colors.divider} />
        {wearStatus && <ProgressArc wearStatus={wearStatus} />}
      </Svg>
      <View style={styles.center}>
        {wearStatus ? (
          <>
            <AppText variant="label" allowFontScaling={false} style={styles.value}>
              {formatRingDuration(Math.abs(wearStatus.remainingMs))}
            </AppText>
            <AppText variant="footnote" color="textSecondary" allowFontScaling={false}>
              {wearStatus.state === "overdue" ? "over" : "left"}
            </AppText>
          </>
        ) : (
          <Icon name={idleIcon} size={24} />
        )}
      </View>
    </View>
  );
}

function ProgressArc({ wearStatus }: { wearStatus: WearStatus }): ReactNode {
  const gradientId = useId();
  const [startColor, endColor] = GRADIENT_BY_STATE[wearStatus.state];
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1={1} y1={1} x2={0} y2={0}>
          <Stop offset={0} stopColor={startColor} />
          <Stop offset={1} stopColor={endColor} />
        </LinearGradient>
      </Defs>
      <Circle
        {...CIRCLE_PROPS}
        stroke={`url(#${gradientId})`}
        strokeLinecap="round"
        strokeDasharray={[wearStatus.progress * CIRCUMFERENCE, CIRCUMFERENCE]}
        transform={`rotate(-90 ${CENTER} ${CENTER})`}
      />
    </>
  );
}

const styles = StyleSheet.create({
  center: { position: "absolute", inset: 0, alignItems: "center", justifyContent: "center" },
  value: { marginBottom: -3 },
});
