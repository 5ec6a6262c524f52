import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { SITES } from "@/features/sites/catalogue";
import { getPauseEnd } from "@/features/sites/site-pauses.utils";
import type { Region, SitePause } from "@/features/sites/sites.types";
import { AppText } from "@/shared/components/AppText";
import { CheckIndicator } from "@/shared/components/CheckIndicator";
import { OpacityPressable } from "@/shared/components/OpacityPressable";
import { RowGroup } from "@/shared/components/RowGroup";
import { SIZES, SPACING } from "@/shared/constants/theme";
import type { Instant } from "@/shared/utils/instant";

import type { SiteSelectionProps } from "../settings.types";

import { SiteChecklistRow } from "./SiteChecklistRow";

type Props = SiteSelectionProps & { region: Region; pauses: SitePause[]; now: Instant };

export function RegionChecklist({ region, pauses, now, enabledSiteIds, onChange }: Props): ReactNode {
  const sites = SITES.filter((site) => site.regionId === region.id);
  const siteIds = sites.map(({ id }) => id);
  const enabledCount = siteIds.filter((id) => enabledSiteIds.includes(id)).length;
  const areAllEnabled = enabledCount === sites.length;
  const checkedState = enabledCount > 0 && !areAllEnabled ? "mixed" : areAllEnabled;

  return (
    <RowGroup>
      <OpacityPressable
        role="checkbox"
        label={`${region.label}, all sites`}
        aria-checked={checkedState}
        onPress={() => onChange(siteIds, !areAllEnabled)}
        style={styles.header}
      >
        <CheckIndicator state={checkedState} />
        <AppText variant="label" style={styles.title}>
          {region.label}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {enabledCount} of {sites.length}
        </AppText>
      </OpacityPressable>
      {sites.map((site) => (
        <SiteChecklistRow
          key={site.id}
          site={site}
          isEnabled={enabledSiteIds.includes(site.id)}
          pausedUntil={getPauseEnd(pauses, site.id, now)}
          onChange={(isEnabled) => onChange([site.id], isEnabled)}
        />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: SIZES.control, flexDirection: "row", alignItems: "center", gap: SPACING.md },
  title: { flex: 1 },
});
