import type { ReactNode } from "react";

import { UnsupportedSchemaError } from "@/shared/database/migrate-schema";

import type { QueryBoundaryProps } from "./QueryBoundary";
import { RecoveryScreen } from "./RecoveryScreen";

/** For a query that every screen depends on. The splash screen covers its loading state. */
export function StartupBoundary<Data>({ query, children }: QueryBoundaryProps<Data>): ReactNode {
  if (query.status === "loading") return null;
  if (query.status === "success") return children(query.data);
  if (query.error instanceof UnsupportedSchemaError) {
    return (
      <RecoveryScreen
        title="Update Fallow to continue"
        message="Your journal was saved by a newer version of Fallow. It hasn't been changed, and will open once you update."
        onRetry={query.retryQuery}
      />
    );
  }
  return (
    <RecoveryScreen
      title="Couldn't open your journal"
      message="Nothing has been deleted. Check that your phone has free space, then try again."
      onRetry={query.retryQuery}
    />
  );
}
