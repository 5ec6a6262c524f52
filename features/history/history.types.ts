import type { Placement } from "@/features/placements/placements.types";
import type { TrackId } from "@/features/tracks/tracks.types";
import type { Instant } from "@/shared/utils/instant";

export type HistoryFilter = { trackId: TrackId; siteId: string | null; searchText: string };

/** `placementCount` covers the whole month, including pages that are not loaded. */
export type MonthSummary = { monthStart: Instant; placementCount: number };

/** `month` is set on the newest placement of each month. */
export type HistoryItem = { placement: Placement; month: MonthSummary | null };

export type HistoryPage = { filter: HistoryFilter; items: HistoryItem[]; hasMore: boolean };
