import { useCallback, useState } from "react";

import { getNextPlacedAt } from "@/features/placements/api/get-next-placed-at";
import type { Placement, PlacementInput } from "@/features/placements/placements.types";
import type { SqlReader } from "@/shared/database/database.types";
import { useDatabaseQuery } from "@/shared/hooks/use-database-query";

type PlacementDraft = {
  /** The placement as it would be after Save, including its derived `removedAt`. */
  draft: Placement;
  changes: Partial<PlacementInput>;
  applyChange: (change: Partial<PlacementInput>) => void;
};

export function usePlacementDraft(placement: Placement): PlacementDraft {
  const [changes, setChanges] = useState<Partial<PlacementInput>>({});
  const editedPlacement = { ...placement, ...changes };
  const { trackId, placedAt, createdAt, id } = editedPlacement;
  const nextPlacedAtQuery = useDatabaseQuery(
    useCallback(
      (reader: SqlReader) => getNextPlacedAt(reader, { trackId, placedAt, createdAt, id }),
      [trackId, placedAt, createdAt, id],
    ),
  );
  const nextPlacedAt = nextPlacedAtQuery.status === "success" ? nextPlacedAtQuery.data : placement.removedAt;

  return {
    draft: { ...editedPlacement, removedAt: editedPlacement.manualRemovedAt ?? nextPlacedAt },
    changes,
    applyChange: (change) => setChanges((previous) => ({ ...previous, ...change })),
  };
}
