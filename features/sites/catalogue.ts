import * as v from "valibot";

import regionsJson from "@/assets/catalogue/regions.json";
import sitesJson from "@/assets/catalogue/sites.json";

import {
  BODY_SIDES,
  BODY_VIEWS,
  type BodySide,
  type BodyView,
  type Region,
  REGION_IDS,
  type RegionId,
  type Site,
} from "./sites.types";

const regionSchema = v.object({ id: v.picklist(REGION_IDS), label: v.string() });

const siteSchema = v.object({
  id: v.string(),
  regionId: v.picklist(REGION_IDS),
  side: v.picklist(BODY_SIDES),
  view: v.picklist(BODY_VIEWS),
  zone: v.object({ x: v.number(), y: v.number(), w: v.number(), h: v.number() }),
  label: v.string(),
});

export const REGIONS: Region[] = v.parse(v.array(regionSchema), regionsJson);
export const SITES: Site[] = v.parse(v.array(siteSchema), sitesJson);
export const SITE_IDS: string[] = SITES.map((site) => site.id);

export const SIDE_LABELS: Record<BodySide, string> = { L: "Left", R: "Right", C: "Center" };
export const VIEW_LABELS: Record<BodyView, string> = { front: "Front", back: "Back" };
export const VIEW_OPTIONS = BODY_VIEWS.map((view) => ({ value: view, label: VIEW_LABELS[view] }));

export const siteIdSchema = v.picklist(
  SITE_IDS,
  (issue) => `siteId must be in the site catalogue, received ${issue.received}`,
);

const sitesById = new Map(SITES.map((site) => [site.id, site]));

export function findSite(siteId: string | null | undefined): Site | undefined {
  return siteId ? sitesById.get(siteId) : undefined;
}

export function getSite(siteId: string): Site {
  const site = findSite(siteId);
  if (!site) throw new Error(`siteId must be in the site catalogue, received "${siteId}"`);
  return site;
}

export function getSitesInView(view: BodyView): Site[] {
  return SITES.filter((site) => site.view === view);
}

export function getRegion(regionId: RegionId): Region {
  const region = REGIONS.find(({ id }) => id === regionId);
  if (!region) throw new Error(`regionId must be in the region catalogue, received "${regionId}"`);
  return region;
}
