import { BODY_VIEWS, type BodyFigure } from "@/features/sites/sites.types";
import { TRACK_LABELS } from "@/features/tracks/tracks.utils";
import { REGION_GRADIENTS } from "@/shared/constants/theme";
import { formatPercentDimension } from "@/shared/utils/dimension";
import { HOUR_MS } from "@/shared/utils/instant";
import { formatCount, formatLongDuration, formatNumber } from "@/shared/utils/text-format";

import { formatSideCounts, getMetrics, getRegionFraction } from "../insights-display";
import type { Insights, RegionUsage } from "../insights.types";

import { renderUsageMap } from "./render-usage-map";

function renderRegionBar(insights: Insights, { region, useCount }: RegionUsage): string {
  const width = formatPercentDimension(getRegionFraction(insights, useCount));
  return `
    <div class="region">
      <span>${region.label}</span>
      <div class="bar"><div style="width: ${width}; background: ${REGION_GRADIENTS[region.id][1]}"></div></div>
      <strong>${formatNumber(useCount)}</strong>
    </div>`;
}

export function renderTrackSummary(insights: Insights, figure: BodyFigure): string {
  const { id, wearHours, restDays } = insights.track;
  const metrics = getMetrics(insights);
  return `
    <section class="summary">
      <div class="spaced">
        <h2>${TRACK_LABELS[id]}</h2>
        <span class="secondary">
          Wear length ${formatLongDuration(wearHours * HOUR_MS)} · Rest window ${formatCount(restDays, "day")}
        </span>
      </div>
      <div class="columns">
        ${BODY_VIEWS.map((view) => renderUsageMap(insights, figure, view)).join("")}
        <div class="statistics">
          <div class="metrics">
            ${metrics.map(({ label, value }) => `<div><strong>${value}</strong>${label}</div>`).join("")}
          </div>
          <div class="spaced"><h3>Times used</h3><span class="secondary">${formatSideCounts(insights)}</span></div>
          ${insights.regionUsage.map((usage) => renderRegionBar(insights, usage)).join("")}
          <p class="explanations secondary">
            ${metrics.map(({ label, explanation }) => `${label}: ${explanation}`).join("<br>")}
          </p>
        </div>
      </div>
    </section>`;
}
