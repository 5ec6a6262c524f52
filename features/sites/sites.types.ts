import type { Instant } from "@/shared/utils/instant";

export const REGION_IDS = ["abdomen", "upper_arm", "thigh", "buttock", "lower_back", "flank"] as const;
export const BODY_FIGURE_IDS = ["slim", "medium", "curvy", "broad", "full", "child"] as const;
export const BODY_VIEWS = ["front", "back"] as const;
export const BODY_SIDES = ["L", "R", "C"] as const;

export type RegionId = (typeof REGION_IDS)[number];
export type BodyFigureId = (typeof BODY_FIGURE_IDS)[number];
export type BodyView = (typeof BODY_VIEWS)[number];
export type BodySide = (typeof BODY_SIDES)[number];

export type Region = { id: RegionId; label: string };

export type Site = {
  id: string;
  regionId: RegionId;
  side: BodySide;
  view: BodyView;
  /** The touch target, in fractions of the figure's view box. */
  zone: { x: number; y: number; w: number; h: number };
  label: string;
};

/** In units of the figure's view box. */
export type SiteShape = { path: string; centerX: number; centerY: number };

export type BodyFigure = {
  label: string;
  width: number;
  height: number;
  outlinePath: string;
  detailPaths: Record<BodyView, string>;
  siteShapes: Record<string, SiteShape>;
};

/** A pause applies to both tracks. `pausedUntil` is null after the user resumes the site. */
export type SitePause = { siteId: string; pausedUntil: Instant | null; updatedAt: Instant };

export type ZoneMarker =
  | { kind: "current" }
  | { kind: "paused" }
  | { kind: "selected" }
  | { kind: "suggestion"; rank: number }
  | { kind: "elapsedDays"; elapsedDays: number }
  | { kind: "count"; count: number; color: string; backgroundColor: string };

export type ZoneAppearance = {
  fillColor: string;
  markers?: ZoneMarker[];
  hasDashedOutline?: boolean;
  /** Defaults to the site's label. */
  accessibilityLabel?: string;
  isDisabled?: boolean;
  isSelected?: boolean;
};
