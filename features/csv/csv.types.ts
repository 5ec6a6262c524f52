import type { PlacementInput } from "@/features/placements/placements.types";
import type { TrackId } from "@/features/tracks/tracks.types";
import type { Instant } from "@/shared/utils/instant";

type RowField = "device" | "site" | "side" | "placed" | "removed" | "note";

export type ColumnName = RowField | "placedTime" | "removedTime";

/** The text of one data row. Dates include their Time cells. `rowNumber` is as a spreadsheet shows it. */
export type CsvRow = Record<RowField, string> & {
  rowNumber: number;
  hasSurplusCells: boolean;
};

export type CsvTable = { rows: CsvRow[]; ignoredTitles: string[] };

export type DateOrder = "dayFirst" | "monthFirst";

/** `cause` is shown to the user. */
export type RowError = { rowNumber: number; cause: string };

export type ImportRow = PlacementInput & {
  rowNumber: number;
  trackId: TrackId;
  /** False where the file has a date only. */
  hasPlacedTime: boolean;
  hasRemovedTime: boolean;
};

/** A row whose site name is not resolved yet. */
export type ParsedRow = Omit<ImportRow, "siteId"> & { siteName: string; normalizedSiteName: string };

/** Site ids by normalized site name. */
export type SiteMappings = ReadonlyMap<string, string>;

export type UnknownSiteName = { name: string; normalizedName: string; rowCount: number };

export type StoredPlacementKey = { trackId: TrackId; siteId: string; placedAt: Instant };

export type ImportPlan = {
  newRows: ImportRow[];
  /** Rows that are stored already, or that repeat an earlier row. */
  presentRowNumbers: number[];
  unmappedRowCount: number;
  errors: RowError[];
  /** Includes the names that the user has mapped. */
  unknownSiteNames: UnknownSiteName[];
};
