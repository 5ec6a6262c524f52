import { router, useLocalSearchParams } from "expo-router";
import { type ReactNode, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";

import { findSite } from "@/features/sites/catalogue";
import type { Site } from "@/features/sites/sites.types";
import { TrackScreen } from "@/features/tracks/components/TrackScreen";
import type { TrackId } from "@/features/tracks/tracks.types";
import { Badge } from "@/shared/components/Badge";
import { QueryBoundary } from "@/shared/components/QueryBoundary";
import { SpacedRow } from "@/shared/components/SpacedRow";
import { TextButton } from "@/shared/components/TextButton";
import { SPACING } from "@/shared/constants/theme";

import { useHistoryPages } from "../hooks/use-history-pages";

import { HistoryList } from "./HistoryList";
import { SearchField } from "./SearchField";

export function HistoryScreen(): ReactNode {
  const { siteId, linkId } = useLocalSearchParams<{ siteId?: string; linkId?: string }>();
  return (
    <TrackScreen title="History">
      {(track) => <FilteredHistory key={linkId} trackId={track.id} site={findSite(siteId)} />}
    </TrackScreen>
  );
}

function FilteredHistory({ trackId, site }: { trackId: TrackId; site: Site | undefined }): ReactNode {
  const [searchText, setSearchText] = useState("");
  const filter = useMemo(
    () => ({ trackId, siteId: site?.id ?? null, searchText }),
    [trackId, site, searchText],
  );
  const { query, loadNextPage } = useHistoryPages(filter);

  return (
    <>
      <View style={styles.filters}>
        <SearchField value={searchText} onChange={setSearchText} />
        {site && (
          <SpacedRow>
            <Badge label={`Site: ${site.label}`} />
            <TextButton label="Show all sites" onPress={() => router.setParams({ siteId: undefined })} />
          </SpacedRow>
        )}
      </View>
      <QueryBoundary query={query}>
        {(page) => <HistoryList page={page} onEndReached={loadNextPage} />}
      </QueryBoundary>
    </>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: SPACING.xl, paddingVertical: SPACING.xs },
});
