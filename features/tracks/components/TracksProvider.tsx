import { createContext, type ReactNode } from "react";

import { StartupBoundary } from "@/shared/components/StartupBoundary";
import { useDatabaseQuery } from "@/shared/hooks/use-database-query";
import { useRequiredContext } from "@/shared/hooks/use-required-context";

import { getTracks } from "../api/get-tracks";
import type { TracksById } from "../tracks.types";

type Props = { children: ReactNode };

const TracksContext = createContext<TracksById | null>(null);

export function TracksProvider({ children }: Props): ReactNode {
  const query = useDatabaseQuery(getTracks);
  return (
    <StartupBoundary query={query}>
      {(tracks) => <TracksContext value={tracks}>{children}</TracksContext>}
    </StartupBoundary>
  );
}

export function useTracks(): TracksById {
  return useRequiredContext(TracksContext, "TracksProvider");
}
