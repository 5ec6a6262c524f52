import { router } from "expo-router";
import { type ReactNode, useState } from "react";

import { ExportRow } from "@/features/csv/components/ExportRow";
import { useBodyFigure } from "@/features/preferences/components/PreferencesProvider";
import { useTracks } from "@/features/tracks/components/TracksProvider";
import { type Track, TRACK_IDS } from "@/features/tracks/tracks.types";
import { TRACK_ICONS, TRACK_LABELS } from "@/features/tracks/tracks.utils";
import { AdaptiveRow } from "@/shared/components/AdaptiveRow";
import { Footnote } from "@/shared/components/Footnote";
import { LinkRow } from "@/shared/components/LinkRow";
import { RowGroup } from "@/shared/components/RowGroup";
import { ScreenContent } from "@/shared/components/ScreenContent";
import { SectionHeader } from "@/shared/components/SectionHeader";
import { TabScreen } from "@/shared/components/TabScreen";
import { HOUR_MS } from "@/shared/utils/instant";
import { formatCount, formatLongDuration } from "@/shared/utils/text-format";

import { PRIVACY_SUMMARY } from "../privacy-text";

import { EraseDialog } from "./EraseDialog";
import { SettingsTile } from "./SettingsTile";
import { SyncStatusRow } from "./SyncStatusRow";

function formatTrackSummary({ enabled, enabledSiteIds, wearHours }: Track): string {
  if (!enabled) return "Off";
  return `${formatCount(enabledSiteIds.length, "site")} · ${formatLongDuration(wearHours * HOUR_MS)}`;
}

export function SettingsScreen(): ReactNode {
  const tracks = useTracks();
  const figure = useBodyFigure();
  const [isEraseDialogOpen, setIsEraseDialogOpen] = useState(false);
  return (
    <TabScreen title="Settings">
      <ScreenContent>
        <AdaptiveRow>
          {TRACK_IDS.map((trackId) => (
            <SettingsTile
              key={trackId}
              icon={TRACK_ICONS[trackId]}
              title={TRACK_LABELS[trackId]}
              summary={formatTrackSummary(tracks[trackId])}
              href={`/settings/${trackId}`}
            />
          ))}
        </AdaptiveRow>
        <AdaptiveRow>
          <SettingsTile icon="body" title="Body figure" summary={figure.label} href="/settings/figure" />
          <SettingsTile
            icon="information-circle"
            title="About"
            summary="Medical notice"
            href="/settings/about"
          />
        </AdaptiveRow>
        <SectionHeader title="Your data" />
        <RowGroup>
          <SyncStatusRow />
          <ExportRow />
          <LinkRow
            icon="download-outline"
            label="Import history (CSV)"
            onPress={() => router.navigate("/import")}
          />
        </RowGroup>
        <Footnote text={PRIVACY_SUMMARY} />
        <RowGroup>
          <LinkRow
            isDestructive
            icon="trash-outline"
            label="Erase all data"
            onPress={() => setIsEraseDialogOpen(true)}
          />
        </RowGroup>
      </ScreenContent>
      {isEraseDialogOpen && <EraseDialog onCancel={() => setIsEraseDialogOpen(false)} />}
    </TabScreen>
  );
}
