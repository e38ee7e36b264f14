import type { ReactElement, ReactNode } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import GroupItem from "@/ui/GroupItem";
import { useScrollContentStyle } from "@/ui/layout";
import { GAP } from "@/ui/theme";

type Props<Item> = {
  header: ReactNode;
  footer?: ReactNode;
  /** Shown when there are no items. */
  placeholder: ReactElement;
  items: Item[];
  getKey: (item: Item) => string;
  renderRow: (item: Item) => ReactElement;
  onEndReached?: () => void;
};

/** A screen whose main content is one virtualized group of rows. */
export default function ListScreen<Item>({ items, header, footer, ...props }: Props<Item>) {
  return (
    <FlatList
      data={items}
      keyExtractor={props.getKey}
      initialNumToRender={20}
      contentContainerStyle={[useScrollContentStyle(), styles.content]}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListFooterComponent={<View style={styles.footer}>{footer}</View>}
      ListEmptyComponent={props.placeholder}
      onEndReached={props.onEndReached}
      renderItem={({ item, index }) => (
        <GroupItem index={index} itemCount={items.length}>
          {props.renderRow(item)}
        </GroupItem>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: 0 },
  header: { gap: GAP, marginBottom: GAP },
  footer: { gap: GAP, marginTop: GAP },
});
