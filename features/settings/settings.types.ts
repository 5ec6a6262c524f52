export type SiteSelectionProps = {
  enabledSiteIds: string[];
  onChange: (siteIds: string[], isEnabled: boolean) => void;
};
