import { router } from "expo-router";
import type { ReactNode } from "react";

import { useBodyFigure } from "@/features/preferences/components/PreferencesProvider";
import { BodyMapPair } from "@/features/sites/components/BodyMapPair";
import type { Site, ZoneAppearance } from "@/features/sites/sites.types";
import { TitledCard } from "@/shared/components/TitledCard";
import { useTheme } from "@/shared/hooks/use-theme";
import { createHistoryLink } from "@/shared/utils/history-link";
import { formatCount } from "@/shared/utils/text-format";

import { formatSideCounts, getSiteUsage } from "../insights-display";
import type { Insights } from "../insights.types";

type Props = { insights: Insights };

const MAX_MAP_HEIGHT = 280;

export function UsageMapCard({ insights }: Props): ReactNode {
  const theme = useTheme();
  const figure = useBodyFigure();

  function getZoneAppearance(site: Site): ZoneAppearance {
    const { useCount, colors } = getSiteUsage(insights, site.id, theme.colorScheme);
    return {
      fillColor: colors?.fill ?? theme.colors.disabledZone,
      markers: colors && [
        { kind: "count", count: useCount, color: colors.text, backgroundColor: colors.fill },
      ],
      accessibilityLabel: `${site.label}, used ${formatCount(useCount, "time")}`,
    };
  }

  return (
    <TitledCard
      title="Times used"
      detail={formatSideCounts(insights)}
      description="Tap a site to see its history."
    >
      <BodyMapPair
        figure={figure}
        maxHeight={MAX_MAP_HEIGHT}
        getZoneAppearance={getZoneAppearance}
        onPressSite={({ id }) => router.navigate(createHistoryLink(id))}
      />
    </TitledCard>
  );
}
