import { StyleSheet, Text, type TextProps } from "react-native";
import { FONTS } from "@/ui/fonts";
import { useAppTheme, type ColorRole } from "@/ui/theme";

export type TextVariant = keyof typeof textStyles;

type Props = TextProps & { variant?: TextVariant; color?: ColorRole };

/** Text that is already large grows less, as in the system's own type scales. */
const LARGE_FONT_SIZE = 24;

export default function AppText({ variant = "body", color = "text", style, ...props }: Props) {
  const theme = useAppTheme();
  const variantStyle = textStyles[variant];
  return (
    <Text
      maxFontSizeMultiplier={variantStyle.fontSize >= LARGE_FONT_SIZE ? 1.5 : 2}
      style={[variantStyle, { color: theme[color] }, style]}
      {...props}
    />
  );
}

export const textStyles = StyleSheet.create({
  hero: {
    fontFamily: FONTS.bold,
    fontSize: 40,
    letterSpacing: -1.2,
    fontVariant: ["tabular-nums"],
  },
  largeTitle: { fontFamily: FONTS.bold, fontSize: 32, letterSpacing: -0.8 },
  value: {
    fontFamily: FONTS.bold,
    fontSize: 24,
    letterSpacing: -0.6,
    fontVariant: ["tabular-nums"],
  },
  heading: { fontFamily: FONTS.bold, fontSize: 24, letterSpacing: -0.5 },
  title: { fontFamily: FONTS.semibold, fontSize: 17, letterSpacing: -0.3 },
  label: { fontFamily: FONTS.regular, fontSize: 17, letterSpacing: -0.3 },
  strong: { fontFamily: FONTS.semibold, fontSize: 15, letterSpacing: -0.2 },
  body: { fontFamily: FONTS.regular, fontSize: 15, letterSpacing: -0.2 },
  strongCaption: { fontFamily: FONTS.semibold, fontSize: 13, letterSpacing: -0.2 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, letterSpacing: -0.1 },
});
