import type { ReactNode } from "react";

import type { QueryState } from "@/shared/hooks/use-database-query";

import { ActionButton } from "./ActionButton";
import { LoadingView } from "./LoadingView";
import { MessageView } from "./MessageView";

export type QueryBoundaryProps<Data> = { query: QueryState<Data>; children: (data: Data) => ReactNode };

/** Renders the loading and error states of a screen's query. */
export function QueryBoundary<Data>({ query, children }: QueryBoundaryProps<Data>): ReactNode {
  if (query.status === "loading") return <LoadingView />;
  if (query.status === "success") return children(query.data);
  return (
    <MessageView
      icon="alert-circle-outline"
      tone="danger"
      title="Couldn't read your journal"
      message="Nothing was changed. Try again in a moment."
    >
      <ActionButton label="Retry" onPress={query.retryQuery} />
    </MessageView>
  );
}
