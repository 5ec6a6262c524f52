import type { ReactNode } from "react";

import { ChoiceChips } from "@/shared/components/ChoiceChips";
import { formatCount } from "@/shared/utils/text-format";

import type { TrackId } from "../tracks.types";
import { TRACK_LABELS } from "../tracks.utils";

type Props = { trackId: TrackId; wearHours: number; onChange: (wearHours: number) => void };

const WEAR_PRESET_DAYS: Record<TrackId, number[]> = { pump: [2, 3, 7], cgm: [7, 10, 14, 15] };

export function WearPresetChips({ trackId, wearHours, onChange }: Props): ReactNode {
  const options = WEAR_PRESET_DAYS[trackId].map((days) => ({
    value: days * 24,
    label: formatCount(days, "day"),
  }));
  return (
    <ChoiceChips
      label={`${TRACK_LABELS[trackId]} wear length`}
      options={options}
      value={wearHours}
      onChange={onChange}
    />
  );
}
