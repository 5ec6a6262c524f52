import { router } from "expo-router";
import { type ReactNode, useEffect, useRef } from "react";
import { FlatList, StyleSheet } from "react-native";

import { getWearMs } from "@/features/placements/placements.utils";
import { TRACK_NOUNS } from "@/features/tracks/tracks.utils";
import { ActionButton } from "@/shared/components/ActionButton";
import { MessageView } from "@/shared/components/MessageView";
import { SectionHeader } from "@/shared/components/SectionHeader";
import { SPACING } from "@/shared/constants/theme";
import { useNow } from "@/shared/hooks/use-now";
import { formatInstant } from "@/shared/utils/date-format";
import { formatCount } from "@/shared/utils/text-format";

import type { HistoryFilter, HistoryItem, HistoryPage } from "../history.types";

import { HistoryRow } from "./HistoryRow";

type Props = { page: HistoryPage; onEndReached: (() => void) | undefined };

export function HistoryList({ page: { filter, items }, onEndReached }: Props): ReactNode {
  const now = useNow();
  const listRef = useRef<FlatList<HistoryItem>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filter]);

  if (items.length === 0) return <EmptyHistory filter={filter} />;
  return (
    <FlatList
      ref={listRef}
      testID="history-list"
      data={items}
      keyExtractor={({ placement }) => placement.id}
      renderItem={({ item: { placement, month } }) => (
        <>
          {month && (
            <SectionHeader
              title={formatInstant(month.monthStart, "monthYear")}
              detail={formatCount(month.placementCount, "placement")}
              style={styles.monthHeader}
            />
          )}
          <HistoryRow
            placement={placement}
            date={formatInstant(placement.placedAt, "weekdayDate")}
            time={formatInstant(placement.placedAt, "time")}
            wearMs={getWearMs(placement, now)}
          />
        </>
      )}
      initialNumToRender={8}
      maxToRenderPerBatch={6}
      windowSize={5}
      onEndReached={onEndReached}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

function EmptyHistory({ filter }: { filter: HistoryFilter }): ReactNode {
  const trackNoun = TRACK_NOUNS[filter.trackId];
  if (filter.searchText.trim() !== "") {
    return (
      <MessageView
        icon="search"
        title="No matches"
        message={`No ${trackNoun} site name or note has those words. Try fewer or different ones.`}
      />
    );
  }
  if (filter.siteId !== null) {
    return (
      <MessageView
        icon="leaf-outline"
        title="Never used"
        message={`You haven't logged your ${trackNoun} on this site.`}
      />
    );
  }
  return (
    <MessageView
      icon="time-outline"
      title={`No ${trackNoun} history yet`}
      message="Each site you log appears here, with how long you wore it."
    >
      <ActionButton label="Log a site" onPress={() => router.navigate("/")} />
    </MessageView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.xl },
  monthHeader: { marginBottom: SPACING.md },
});
