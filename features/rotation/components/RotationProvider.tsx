import { createContext, type ReactNode } from "react";

import { useTracks } from "@/features/tracks/components/TracksProvider";
import type { TrackId } from "@/features/tracks/tracks.types";
import { type QueryState, useDatabaseQuery } from "@/shared/hooks/use-database-query";
import { useRequiredContext } from "@/shared/hooks/use-required-context";

import { getRotationData } from "../api/get-rotation-data";
import { createRotationSnapshot } from "../create-rotation-snapshot";
import type { RotationData, RotationSnapshot } from "../rotation.types";

type Props = { children: ReactNode };

const RotationContext = createContext<QueryState<RotationData> | null>(null);

/** Keeps both tracks loaded, so that a track switch and Confirm Placement wait for no query. */
export function RotationProvider({ children }: Props): ReactNode {
  return <RotationContext value={useDatabaseQuery(getRotationData)}>{children}</RotationContext>;
}

export function useRotationSnapshot(trackId: TrackId): QueryState<RotationSnapshot> {
  const query = useRequiredContext(RotationContext, "RotationProvider");
  const tracks = useTracks();
  if (query.status !== "success") return query;
  return { status: "success", data: createRotationSnapshot(query.data, tracks, trackId) };
}
