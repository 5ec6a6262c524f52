import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useCallback } from "react";

import { getPlacement } from "@/features/placements/api/get-placement";
import { NotFoundMessage } from "@/shared/components/NotFoundMessage";
import { QueryBoundary } from "@/shared/components/QueryBoundary";
import { StackScreen } from "@/shared/components/StackScreen";
import type { SqlReader } from "@/shared/database/database.types";
import { useDatabaseQuery } from "@/shared/hooks/use-database-query";

import { EditPlacementForm } from "./EditPlacementForm";

export function EditPlacementScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useDatabaseQuery(useCallback((reader: SqlReader) => getPlacement(reader, id), [id]));
  return (
    <StackScreen title="Edit placement">
      <QueryBoundary query={query}>
        {(placement) =>
          placement ? (
            <EditPlacementForm key={placement.id} placement={placement} />
          ) : (
            <NotFoundMessage
              title="Placement not found"
              message="It may have been deleted, here or on another device."
            />
          )
        }
      </QueryBoundary>
    </StackScreen>
  );
}
