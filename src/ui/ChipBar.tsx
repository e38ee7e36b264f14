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

  const chipCentersRef = useRef(new Map<Value, number>());

  function scrollToChip(chipValue: Value) {
    const x = Math.max(0, (chipCentersRef.current.get(chipValue) ?? 0) - windowWidth / 2);
    scrollRef.current?.scrollTo({ x, animated: false });
  }

  function handleChipLayout(chipValue: Value, { nativeEvent: { layout } }: LayoutChangeEvent) {
    chipCentersRef.current.set(chipValue, layout.x + layout.width / 2);
    if (chipValue === value) scrollToChip(chipValue);
  }

  function selectChip(chipValue: Value) {
    scrollToChip(chipValue);
    onChange(chipValue);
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
          onPress={() => selectChip(option.value)}
          onLayout={(event) => handleChipLayout(option.value, event)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, marginHorizontal: -SCREEN_MARGIN, marginVertical: -4 },
  content: { gap: 8, paddingHorizontal: SCREEN_MARGIN },
});
