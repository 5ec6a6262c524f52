import { type ReactNode, useState } from "react";

import { findSite } from "@/features/sites/catalogue";
import type { Site } from "@/features/sites/sites.types";
import { LinkRow } from "@/shared/components/LinkRow";
import { TitledCard } from "@/shared/components/TitledCard";
import { formatCount } from "@/shared/utils/text-format";

import type { SiteMappings, UnknownSiteName } from "../csv.types";

import { ExpandableList } from "./ExpandableList";
import { SiteMappingSheet } from "./SiteMappingSheet";

type Props = {
  names: UnknownSiteName[];
  value: SiteMappings;
  onChange: (siteMappings: SiteMappings) => void;
};

export function SiteMappingList({ names, value, onChange }: Props): ReactNode {
  const [selectedEntry, setSelectedEntry] = useState<UnknownSiteName | null>(null);

  function mapName(normalizedName: string, site: Site): void {
    setSelectedEntry(null);
    onChange(new Map(value).set(normalizedName, site.id));
  }

  function renderEntry(entry: UnknownSiteName): ReactNode {
    const mappedSite = findSite(value.get(entry.normalizedName));
    return (
      <LinkRow
        icon={mappedSite ? "checkmark-circle" : "help-circle-outline"}
        label={`“${entry.name}” (${formatCount(entry.rowCount, "row")})`}
        value={mappedSite?.label ?? "Choose a site"}
        onPress={() => setSelectedEntry(entry)}
      />
    );
  }

  if (names.length === 0) return null;
  return (
    <TitledCard
      title="Match your site names"
      description="Fallow doesn't know these names. Show it where each one is on the map."
    >
      <ExpandableList items={names} renderItem={renderEntry} />
      {selectedEntry && (
        <SiteMappingSheet
          siteName={selectedEntry.name}
          value={findSite(value.get(selectedEntry.normalizedName))}
          onChange={(site) => mapName(selectedEntry.normalizedName, site)}
          onClose={() => setSelectedEntry(null)}
        />
      )}
    </TitledCard>
  );
}
