import { useState } from "react";
import type { LayoutChangeEvent } from "react-native";

export type Size = { width: number; height: number };

/** Returns a view's size, which is null before its first layout, and its `onLayout` handler. */
export function useLayoutSize() {
  const [size, setSize] = useState<Size | null>(null);

  function handleLayout({ nativeEvent }: LayoutChangeEvent) {
    const { width, height } = nativeEvent.layout;
    // A covered screen can report an empty layout.
    if (width > 0 && height > 0) setSize({ width, height });
  }
  return [size, handleLayout] as const;
}
