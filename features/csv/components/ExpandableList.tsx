import { Fragment, type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Divider } from "@/shared/components/Divider";
import { TextButton } from "@/shared/components/TextButton";
import { SPACING } from "@/shared/constants/theme";
import { formatNumber } from "@/shared/utils/text-format";

type Props<Item> = { items: Item[]; renderItem: (item: Item) => ReactNode };

const PAGE_SIZE = 20;

/** Renders one page at a time, because a file can yield tens of thousands of items. */
export function ExpandableList<Item>({ items, renderItem }: Props<Item>): ReactNode {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const hiddenCount = items.length - visibleCount;
  return (
    <View style={styles.list}>
      {items.slice(0, visibleCount).map((item, index) => (
        <Fragment key={index}>
          <Divider />
          {renderItem(item)}
        </Fragment>
      ))}
      {hiddenCount > 0 && (
        <TextButton
          label={`Show more (${formatNumber(hiddenCount)} left)`}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { marginBottom: -SPACING.md },
});
