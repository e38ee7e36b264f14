import { useRef } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, type LayoutChangeEvent } from "react-native";
import Chip from "@/ui/Chip";
import type { IconName } from "@/ui/icons";
import { SCREEN_MARGIN, type ColorRole } from "@/ui/theme";

type Props<Value> = {
  label: string;
  options: { value: Value; label: string; icon?: IconName; color?: ColorRole }[];
  value: Value;
  onChange: (value: Value) => void;
};

/** A horizontally scrolling single choice that keeps its selection in view. */
export default function ChipBar<Value extends string>({
  label,
  options,
  value,
  onChange,
}: Props<Value>) {
  const scrollRef = useRef<ScrollView>(null);
  const windowWidth = useWindowDimensions().width;

  function centerChip({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const x = Math.max(0, layout.x + layout.width / 2 - windowWidth / 2);
    scrollRef.current?.scrollTo({ x, animated: false });
  }

  return (
    <ScrollView
      ref={scrollRef}
      role="radiogroup"
      aria-label={label}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.content}
    >
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          color={option.color}
          selectedIcon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          onLayout={(event) => option.value === value && centerChip(event)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, marginHorizontal: -SCREEN_MARGIN, marginVertical: -4 },
  content: { gap: 8, paddingHorizontal: SCREEN_MARGIN },
});
