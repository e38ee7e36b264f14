import { TextInput, View } from "react-native";
import { VERBATIM_INPUT } from "@/forms/inputProps";
import { textStyles } from "@/ui/AppText";
import Icon from "@/ui/Icon";
import IconButton from "@/ui/IconButton";
import { defineThemedStyles, MIN_TOUCH_SIZE, RADII, useAppTheme } from "@/ui/theme";

type Props = { value: string; onChange: (value: string) => void };

export default function SearchField({ value, onChange }: Props) {
  const theme = useAppTheme();
  const styles = useThemedStyles();
  return (
    <View style={styles.field}>
      <Icon name="search" color="secondaryText" />
      <TextInput
        role="searchbox"
        aria-label="Search buoys"
        placeholder="Name or code"
        placeholderTextColor={theme.secondaryText}
        returnKeyType="search"
        maxFontSizeMultiplier={2}
        value={value}
        onChangeText={onChange}
        style={styles.input}
        {...VERBATIM_INPUT}
      />
      {value !== "" && (
        <IconButton isPlain icon="close" label="Clear search" onPress={() => onChange("")} />
      )}
    </View>
  );
}

const useThemedStyles = defineThemedStyles((theme) => ({
  field: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingLeft: 14,
    borderRadius: RADII.capsule,
    backgroundColor: theme.fill,
  },
  input: {
    ...textStyles.label,
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    color: theme.text,
  },
}));
