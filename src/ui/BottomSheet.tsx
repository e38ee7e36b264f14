import type { ReactElement, ReactNode } from "react";
import { FlatList, Modal, Pressable, StyleSheet, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import AppText from "@/ui/AppText";
import GroupItem from "@/ui/GroupItem";
import { layoutStyles } from "@/ui/layout";
import TextButton from "@/ui/TextButton";
import { defineThemedStyles, RADII, SCREEN_MARGIN } from "@/ui/theme";

type Props<Item> = {
  title: string;
  description?: string;
  isOpen: boolean;
  onClose: () => void;
  items: readonly Item[];
  renderRow: (item: Item) => ReactElement;
  /** Shown above the rows. */
  children?: ReactNode;
};

/** A modal list of rows. Unlike a route, it can open above a form sheet. */
export default function BottomSheet<Item>({ title, description, items, ...props }: Props<Item>) {
  const styles = useThemedStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <Modal
      visible={props.isOpen}
      onRequestClose={props.onClose}
      animationType={useReducedMotion() ? "none" : "fade"}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
    >
      <View style={styles.scrim}>
        <Pressable aria-hidden style={StyleSheet.absoluteFill} onPress={props.onClose} />
        <View style={[layoutStyles.contentColumn, styles.sheet]}>
          <View style={[layoutStyles.row, styles.header]}>
            <View style={layoutStyles.textColumn}>
              <AppText role="heading" variant="title">
                {title}
              </AppText>
              {description ? (
                <AppText variant="caption" color="secondaryText">
                  {description}
                </AppText>
              ) : null}
            </View>
            <TextButton label="Done" onPress={props.onClose} />
          </View>
          {props.children && <View style={styles.controls}>{props.children}</View>}
          <FlatList
            data={items}
            initialNumToRender={40}
            keyExtractor={(_item, index) => String(index)}
            contentContainerStyle={{ paddingBottom: bottom + SCREEN_MARGIN }}
            keyboardShouldPersistTaps="handled"
            renderItem={({ item, index }) => (
              <GroupItem index={index} itemCount={items.length}>
                {props.renderRow(item)}
              </GroupItem>
            )}
          />
        </View>
      </View>
    </Modal>
  );
}

const useThemedStyles = defineThemedStyles((theme) => ({
  scrim: { flex: 1, justifyContent: "flex-end", backgroundColor: theme.scrim },
  sheet: {
    maxHeight: "80%",
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
    boxShadow: `0 -1px 0 ${theme.separator}`,
    backgroundColor: theme.background,
  },
  controls: { paddingBottom: 12 },
  header: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: 12 },
}));
