import { dequal } from "dequal";
import { useNavigationState } from "expo-router/react-navigation";
import { useCallback, useRef, useState } from "react";

import { useToast } from "@/shared/components/ToastHost";
import type { SqlReader } from "@/shared/database/database.types";
import { type QueryState, useDatabaseQuery } from "@/shared/hooks/use-database-query";
import { useServices } from "@/shared/services/services-context";

import { getHistoryPage } from "../api/get-history-page";
import type { HistoryFilter, HistoryPage } from "../history.types";

type HistoryPages = { query: QueryState<HistoryPage>; loadNextPage?: () => Promise<void> };

const PAGE_SIZE = 30;

/** The loaded pages, concatenated. `filter` must have a stable identity. */
export function useHistoryPages(filter: HistoryFilter): HistoryPages {
  const { database } = useServices();
  const showToast = useToast();
  const [appendedPages, setAppendedPages] = useState<{
    firstPage: HistoryPage;
    allPages: HistoryPage;
  } | null>(null);

  // A refresh reloads as many rows as were loaded, which keeps the scroll position.
  const loadedRange = useRef({ filter, rowCount: PAGE_SIZE });
  const getFirstPage = useCallback(
    (reader: SqlReader) => {
      const limit = dequal(loadedRange.current.filter, filter) ? loadedRange.current.rowCount : PAGE_SIZE;
      return getHistoryPage(reader, filter, { limit });
    },
    [filter],
  );
  // Also true under Edit Placement, so that the list is up to date when that screen closes.
  const isSelectedTab = useNavigationState(({ routes, index }) => routes[index]?.name === "history");
  const query = useDatabaseQuery(getFirstPage, { isEnabled: isSelectedTab });
  if (query.status !== "success") return { query };

  const firstPage = query.data;
  const allPages = appendedPages?.firstPage === firstPage ? appendedPages.allPages : firstPage;

  async function loadNextPage(): Promise<void> {
    if (!allPages.hasMore) return;
    try {
      const request = { limit: PAGE_SIZE, cursor: allPages.items.at(-1)?.placement };
      const nextPage = await database.runRead((reader) => getHistoryPage(reader, allPages.filter, request));
      const items = [...allPages.items, ...nextPage.items];
      loadedRange.current = { filter: allPages.filter, rowCount: items.length };
      setAppendedPages({ firstPage, allPages: { ...nextPage, items } });
    } catch {
      showToast({
        kind: "error",
        message: "Couldn't load older placements",
        action: { label: "Retry", onPress: loadNextPage },
      });
    }
  }

  return { query: { status: "success", data: allPages }, loadNextPage };
}
