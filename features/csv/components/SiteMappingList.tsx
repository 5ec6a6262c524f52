import { type ReactNode, useState } from "react";

import { useBodyFigure } from "@/features/preferences/components/PreferencesProvider";
import { findSite } from "@/features/sites/catalogue";
import { SitePickerMap } from "@/features/sites/components/SitePickerMap";
import type { Site } from "@/features/sites/sites.types";
import { LinkRow } from "@/shared/components/LinkRow";
import { TitledCard } from "@/shared/components/TitledCard";
import { formatCount } from "@/shared/utils/text-format";

import type { SiteMappings, UnknownSiteName } from "../csv.types";
import { ExpandableList } from "./ExpandableList";

type Props = {
  names: UnknownSiteName[];
  value: SiteMappings;
  onChange: (siteMappings: SiteMappings) => void;
};

export function SiteMappingList({ names, value, onChange }: Props): ReactNode {
  const figure = useBodyFigure();
  const [expandedName, setExpandedName] = useState<string | null>(null);

  function mapName(normalizedName: string, site: Site): void {
    setExpandedName(null);
    onChange(new Map(value).set(normalizedName, site.id));
  }

  function renderName({ name, normalizedName, rowCount }: UnknownSiteName): ReactNode {
    const mappedSite = findSite(value.get(normalizedName));
    const isExpanded = expandedName === normalizedName;
    return (
      <>
        <LinkRow
          icon={mappedSite ? "checkmark-circle" : "help-circle-outline"}
          label={`“${name}” (${formatCount(rowCount, "row")})`}
          value={mappedSite?.label ?? "Choose a site"}
          onPress={() => setExpandedName(isExpanded ? null : normalizedName)}
        />
        {isExpanded && (
          <SitePickerMap
            figure={figure}
            value={mappedSite}
            onChange={(site) => mapName(normalizedName, site)}
          />
        )}
      </>
    );
  }

  if (names.length === 0) return null;
  return (
    <TitledCard
      title="Match your site names"
      description="Fallow doesn't know these names. Show it where each one is on the map."
    >
      <ExpandableList items={names} renderItem={renderName} />
    </TitledCard>
  );
}
