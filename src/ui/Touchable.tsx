import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";

type Props = Omit<PressableProps, "style"> & { style?: StyleProp<ViewStyle> };

/** A `Pressable` with the app's pressed and disabled appearance. */
export default function Touchable({ style, disabled = false, ...props }: Props) {
  return (
    <Pressable
      role="button"
      // Android keeps a view disabled when this changes from true to undefined.
      disabled={disabled}
      style={({ pressed }) => [style, (pressed || disabled) && { opacity: 0.55 }]}
      {...props}
    />
  );
}
