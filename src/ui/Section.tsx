import { Children, isValidElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Footnote from "@/ui/Footnote";
import GroupItem from "@/ui/GroupItem";
import SectionTitle from "@/ui/SectionTitle";

type Props = { title?: string; footer?: string; children: ReactNode };

/** A rounded group with one row per child element. */
export default function Section({ title, footer, children }: Props) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.section}>
      {title ? <SectionTitle title={title} /> : null}
      <View>
        {rows.map((row, index) => (
          <GroupItem key={row.key} index={index} itemCount={rows.length}>
            {row}
          </GroupItem>
        ))}
      </View>
      {footer ? <Footnote>{footer}</Footnote> : null}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: 8 } });
