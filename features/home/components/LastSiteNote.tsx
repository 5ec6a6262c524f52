import { type ReactNode, useCallback } from "react";

import { getLastSiteNote } from "@/features/placements/api/get-last-site-note";
import type { TrackId } from "@/features/tracks/tracks.types";
import { InlineMessage } from "@/shared/components/InlineMessage";
import type { SqlReader } from "@/shared/database/database.types";
import { useDatabaseQuery } from "@/shared/hooks/use-database-query";
import { formatRelativeDay } from "@/shared/utils/date-format";
import type { Instant } from "@/shared/utils/instant";
import { collapseWhitespace } from "@/shared/utils/text-format";

type Props = { trackId: TrackId; siteId: string; now: Instant };

export function LastSiteNote({ trackId, siteId, now }: Props): ReactNode {
  const query = useDatabaseQuery(
    useCallback((reader: SqlReader) => getLastSiteNote(reader, trackId, siteId), [trackId, siteId]),
  );
  if (query.status !== "success" || query.data === null) return null;
  const { placedAt, note } = query.data;
  const message = `Last note here (${formatRelativeDay(placedAt, now)}): ${collapseWhitespace(note)}`;
  return <InlineMessage icon="document-text-outline" numberOfLines={3} message={message} />;
}
