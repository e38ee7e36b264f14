import type { ReactNode } from "react";
import { View } from "react-native";
import { defineThemedStyles, RADII, SCREEN_MARGIN } from "@/ui/theme";

type Props = { index: number; itemCount: number; children: ReactNode };

/** One row of a rounded group. Separate from `Section` so that a virtualized list can use it. */
export default function GroupItem({ index, itemCount, children }: Props) {
  const styles = useThemedStyles();
  return (
    <View
      style={[styles.item, index === 0 && styles.first, index === itemCount - 1 && styles.last]}
    >
      {index > 0 && <View style={styles.divider} />}
      {children}
    </View>
  );
}

const useThemedStyles = defineThemedStyles((theme) => ({
  item: { overflow: "hidden", backgroundColor: theme.surface },
  first: { borderTopLeftRadius: RADII.group, borderTopRightRadius: RADII.group },
  last: { borderBottomLeftRadius: RADII.group, borderBottomRightRadius: RADII.group },
  divider: { height: 1, marginLeft: SCREEN_MARGIN, backgroundColor: theme.separator },
}));
