import broad from "@/assets/figures/broad.json";
import child from "@/assets/figures/child.json";
import curvy from "@/assets/figures/curvy.json";
import full from "@/assets/figures/full.json";
import medium from "@/assets/figures/medium.json";
import slim from "@/assets/figures/slim.json";

import type { BodyFigure, BodyFigureId, SiteShape } from "./sites.types";

export const BODY_FIGURES: Record<BodyFigureId, BodyFigure> = { slim, medium, curvy, broad, full, child };

export const DEFAULT_BODY_FIGURE_ID: BodyFigureId = "medium";

/** The legs fade into the background over this many view box units. */
export const LEG_FADE_HEIGHT = 24;

export function getSiteShape(figure: BodyFigure, siteId: string): SiteShape {
  const shape = figure.siteShapes[siteId];
  if (!shape) throw new Error(`Figure "${figure.label}" has no shape for siteId "${siteId}"`);
  return shape;
}
