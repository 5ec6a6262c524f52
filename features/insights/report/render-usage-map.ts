import { getSiteShape } from "@/features/sites/body-figures";
import { getSitesInView, SIDE_LABELS, VIEW_LABELS } from "@/features/sites/catalogue";
import type { BodyFigure, BodyView } from "@/features/sites/sites.types";
import { LIGHT_COLORS } from "@/shared/constants/theme";

import { getSiteUsage } from "../insights-display";
import type { Insights } from "../insights.types";

function renderZone(insights: Insights, figure: BodyFigure, siteId: string): string {
  const { path, centerX, centerY } = getSiteShape(figure, siteId);
  const { useCount, colors } = getSiteUsage(insights, siteId, "light");
  if (!colors) return `<path d="${path}" fill="${LIGHT_COLORS.disabledZone}"/>`;
  const fontSize = useCount < 100 ? 19 : 13;
  return `<path d="${path}" fill="${colors.fill}"/>
    <text x="${centerX}" y="${centerY}" dy="0.35em" font-size="${fontSize}" fill="${colors.text}">${useCount}</text>`;
}

export function renderUsageMap(insights: Insights, figure: BodyFigure, view: BodyView): string {
  const zones = getSitesInView(view).map(({ id }) => renderZone(insights, figure, id));
  return `
    <div class="map">
      <svg viewBox="0 0 ${figure.width} ${figure.height}" text-anchor="middle" font-weight="700">
        <g stroke="${LIGHT_COLORS.figureStroke}" stroke-width="1.5">
          <path d="${figure.outlinePath}" fill="${LIGHT_COLORS.figureFill}"/>
          <path d="${figure.detailPaths[view]}" fill="none"/>
        </g>
        ${zones.join("")}
      </svg>
      <span class="secondary">${SIDE_LABELS.L} ·</span> <strong>${VIEW_LABELS[view]}</strong>
      <span class="secondary">· ${SIDE_LABELS.R}</span>
    </div>`;
}
