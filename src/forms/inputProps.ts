import { Platform, type TextInputProps } from "react-native";

/** For host names, paths, usernames and passwords. */
export const VERBATIM_INPUT: TextInputProps = {
  autoCapitalize: "none",
  autoComplete: "off",
  autoCorrect: false,
};

/** The decimal pad of iOS has no minus key. */
export const SIGNED_DECIMAL_INPUT: TextInputProps = {
  keyboardType: Platform.OS === "ios" ? "numbers-and-punctuation" : "numeric",
};
