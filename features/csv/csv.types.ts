import type { PlacementInput } from "@/features/placements/placements.types";
import type { TrackId } from "@/features/tracks/tracks.types";
import type { Instant } from "@/shared/utils/instant";

export type ColumnName = "device" | "site" | "side" | "placed" | "removed" | "note";

/** The text of one data row. `rowNumber` is the one that a spreadsheet shows. */
export type CsvRow = Record<ColumnName, string> & { rowNumber: number; hasSurplusCells: boolean };

export type DateOrder = "dayFirst" | "monthFirst";

/** `cause` is shown to the user. */
export type RowError = { rowNumber: number; cause: string };

export type ImportRow = PlacementInput & {
  rowNumber: number;
  trackId: TrackId;
  /** False if the file gave `placedAt` as a date only. */
  hasTime: boolean;
};

/** A row whose site name is not resolved yet. */
export type ParsedRow = Omit<ImportRow, "siteId"> & { siteName: string };

/** Site ids by normalized site name. */
export type SiteMappings = ReadonlyMap<string, string>;

export type UnknownSiteName = { name: string; normalizedName: string; rowCount: number };

export type StoredPlacementKey = { trackId: TrackId; siteId: string; placedAt: Instant };

export type ImportPlan = {
  newRows: ImportRow[];
  presentRowNumbers: number[];
  errors: RowError[];
  /** Includes the names that the user has mapped. */
  unknownSiteNames: UnknownSiteName[];
};
