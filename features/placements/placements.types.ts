import type { TrackId } from "@/features/tracks/tracks.types";
import type { Instant } from "@/shared/utils/instant";

/** The fields that the user edits. */
export type PlacementInput = {
  siteId: string;
  placedAt: Instant;
  /** The removal time that the user entered. It may be later than the next placement's `placedAt`. */
  manualRemovedAt: Instant | null;
  note: string;
};

/** The fields that can be entered wrongly. The site is chosen from the catalogue. */
export type PlacementEntryFields = Omit<PlacementInput, "siteId">;

export type StoredPlacement = PlacementInput & {
  id: string;
  trackId: TrackId;
  createdAt: Instant;
  updatedAt: Instant;
};

export type Tombstone = { id: string; updatedAt: Instant; deleted: true };

/** A row of the `placements` table. */
export type PlacementRecord = (StoredPlacement & { deleted: false }) | Tombstone;

/** A row of the `placementHistory` view. `removedAt` is null for the current placement. */
export type Placement = StoredPlacement & { removedAt: Instant | null };

/** User-facing messages, by field. */
export type PlacementErrors = Partial<Record<keyof PlacementEntryFields, string>>;
