import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { SiteSummary } from "@/features/placements/components/SiteSummary";
import type { Placement } from "@/features/placements/placements.types";
import { getWearMs } from "@/features/placements/placements.utils";
import { useBodyFigure } from "@/features/preferences/components/PreferencesProvider";
import { getSite } from "@/features/sites/catalogue";
import { SitePickerMap } from "@/features/sites/components/SitePickerMap";
import { TRACK_LABELS } from "@/features/tracks/tracks.utils";
import { Badge } from "@/shared/components/Badge";
import { Card } from "@/shared/components/Card";
import { Divider } from "@/shared/components/Divider";
import { TextButton } from "@/shared/components/TextButton";
import { SPACING } from "@/shared/constants/theme";
import type { Instant } from "@/shared/utils/instant";
import { formatShortDuration } from "@/shared/utils/text-format";

type Props = { draft: Placement; now: Instant; onChange: (siteId: string) => void };

export function SiteField({ draft, now, onChange }: Props): ReactNode {
  const figure = useBodyFigure();
  const [isMapOpen, setIsMapOpen] = useState(false);
  const site = getSite(draft.siteId);
  const wearDuration = formatShortDuration(getWearMs(draft, now));
  const wearLabel = draft.removedAt === null ? `On now · ${wearDuration}` : `Worn for ${wearDuration}`;

  return (
    <Card style={styles.card}>
      <SiteSummary
        site={site}
        overline={`${TRACK_LABELS[draft.trackId]} site`}
        badge={<Badge label={wearLabel} />}
      />
      <View>
        <Divider />
        {isMapOpen && <SitePickerMap figure={figure} value={site} onChange={({ id }) => onChange(id)} />}
        <TextButton
          icon={isMapOpen ? "chevron-up" : "body-outline"}
          label={isMapOpen ? "Hide map" : "Change site"}
          onPress={() => setIsMapOpen(!isMapOpen)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg, paddingBottom: SPACING.xxs },
});
