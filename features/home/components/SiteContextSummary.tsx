import type { ReactNode } from "react";

import { SiteSummary } from "@/features/placements/components/SiteSummary";
import { getSiteStatus } from "@/features/rotation/heatmap.utils";
import type { RotationSnapshot, SiteStatus } from "@/features/rotation/rotation.types";
import type { Site } from "@/features/sites/sites.types";
import { getOtherTrackId, TRACK_NOUNS } from "@/features/tracks/tracks.utils";
import { Badge } from "@/shared/components/Badge";
import { InlineMessage } from "@/shared/components/InlineMessage";
import { SheetDragArea } from "@/shared/components/SheetDragArea";
import type { Instant } from "@/shared/utils/instant";

import { BAND_LABELS, formatLastUse } from "../home.utils";

import { LastSiteNote } from "./LastSiteNote";

type Props = { site: Site; snapshot: RotationSnapshot; now: Instant };

export function SiteContextSummary({ site, snapshot, now }: Props): ReactNode {
  const trackId = snapshot.track.id;
  const status = getSiteStatus(snapshot, site, now);
  return (
    <>
      <SheetDragArea>
        <SiteSummary
          site={site}
          overline={`New ${TRACK_NOUNS[trackId]} site`}
          badge={<LastUseBadge status={status} />}
        />
      </SheetDragArea>
      {status.isOccupiedByOtherTrack && (
        <InlineMessage
          icon="information-circle"
          color="warning"
          message={`Your ${TRACK_NOUNS[getOtherTrackId(trackId)]} is on this site`}
        />
      )}
      <LastSiteNote trackId={trackId} siteId={site.id} now={now} />
    </>
  );
}

function LastUseBadge({
  status: { isCurrent, band, elapsedDays, pausedUntil },
}: {
  status: SiteStatus;
}): ReactNode {
  if (isCurrent) return <Badge label="On now" />;
  const prefix = elapsedDays === null ? "" : "last used ";
  const label = `${pausedUntil ? "Paused" : BAND_LABELS[band]} · ${prefix}${formatLastUse(elapsedDays)}`;
  if (pausedUntil) return <Badge label={label} color="warning" backgroundColor="warningTint" />;
  if (band === "ready") return <Badge label={label} />;
  return <Badge label={label} color="onZone" backgroundColor={band} />;
}
