import { dequal } from "dequal";
import { useEffect, useState } from "react";

import type { SqlReader } from "@/shared/database/database.types";
import { useServices } from "@/shared/services/services-context";
import { subscribeToForeground } from "@/shared/utils/app-state";

export type QueryState<Data> =
  | { status: "loading" }
  | { status: "error"; error: unknown; retryQuery: () => void }
  | { status: "success"; data: Data };

type QueryOptions = {
  /** While false, the query does not run and keeps its last result. */
  isEnabled?: boolean;
  /** Also runs the query after a write of the kind "metadata". */
  readsMetadata?: boolean;
};

/**
 * Runs `query`, and again after each edit, merge or return to the foreground. `query` must have a
 * stable identity. The previous result is kept until the next one arrives.
 */
export function useDatabaseQuery<Data>(
  query: (reader: SqlReader) => Promise<Data>,
  { isEnabled = true, readsMetadata = false }: QueryOptions = {},
): QueryState<Data> {
  const { database } = useServices();
  const [state, setState] = useState<QueryState<Data>>({ status: "loading" });

  useEffect(() => {
    if (!isEnabled) return;
    let isSubscribed = true;

    async function loadResult(): Promise<void> {
      const result: QueryState<Data> = { status: "success", data: await database.runRead(query) };
      // An equal result keeps its identity, so that an unrelated write renders nothing.
      if (isSubscribed) setState((previous) => (dequal(previous, result) ? previous : result));
    }

    function runQuery(): void {
      loadResult().catch((error: unknown) => {
        if (isSubscribed) setState({ status: "error", error, retryQuery: runQuery });
      });
    }

    runQuery();
    // No write precedes this refresh, so the previous result remains valid if it fails.
    const unsubscribeFromForeground = subscribeToForeground(() => loadResult().catch(() => undefined));
    const unsubscribeFromWrites = database.subscribeToWrites((kind) => {
      if (readsMetadata || kind !== "metadata") runQuery();
    });
    return () => {
      isSubscribed = false;
      unsubscribeFromForeground();
      unsubscribeFromWrites();
    };
  }, [database, query, isEnabled, readsMetadata]);

  return state;
}
