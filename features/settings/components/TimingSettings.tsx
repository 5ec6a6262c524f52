import type { ReactNode } from "react";

import { WearPresetChips } from "@/features/tracks/components/WearPresetChips";
import { REST_DAYS_RANGE, WEAR_HOURS_RANGE } from "@/features/tracks/tracks.schema";
import { AppText } from "@/shared/components/AppText";
import { RowGroup } from "@/shared/components/RowGroup";
import { HOUR_MS } from "@/shared/utils/instant";
import { formatCount, formatLongDuration } from "@/shared/utils/text-format";

import type { TrackEditor } from "../hooks/use-track-editor";

import { SliderRow } from "./SliderRow";

function formatWearHours(wearHours: number): string {
  const duration = formatLongDuration(wearHours * HOUR_MS);
  return wearHours < 24 ? duration : `${duration} (${wearHours} h)`;
}

export function TimingSettings({ track, changeTrack }: TrackEditor): ReactNode {
  return (
    <RowGroup>
      <SliderRow
        label="Wear length"
        range={WEAR_HOURS_RANGE}
        value={track.wearHours}
        formatValue={formatWearHours}
        onChange={(wearHours) => changeTrack({ wearHours })}
      >
        <WearPresetChips
          trackId={track.id}
          wearHours={track.wearHours}
          onChange={(wearHours) => changeTrack({ wearHours })}
        />
      </SliderRow>
      <SliderRow
        label="Rest window"
        range={REST_DAYS_RANGE}
        value={track.restDays}
        formatValue={(restDays) => formatCount(restDays, "day")}
        onChange={(restDays) => changeTrack({ restDays })}
      >
        <AppText variant="caption" color="textSecondary">
          Counts from the day a site goes on.
        </AppText>
      </SliderRow>
    </RowGroup>
  );
}
