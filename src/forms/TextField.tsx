import { useController, type FieldPath, type FieldValues, type Control } from "react-hook-form";
import { TextInput, View, type TextInputProps } from "react-native";
import AppText, { textStyles } from "@/ui/AppText";
import { layoutStyles, useIsInlineForm } from "@/ui/layout";
import { defineThemedStyles, SCREEN_MARGIN, useAppTheme } from "@/ui/theme";

type Props<Values extends FieldValues, Output> = TextInputProps & {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  /** Makes the field a short, right-aligned quantity. */
  unit?: string;
};

export default function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  unit,
  ...inputProps
}: Props<Values, Output>) {
  const theme = useAppTheme();
  const styles = useThemedStyles();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const isInline = useIsInlineForm() && !inputProps.multiline;
  const isQuantity = unit !== undefined;

  return (
    <View style={styles.field}>
      <View style={isInline ? layoutStyles.row : styles.stacked}>
        <AppText
          aria-hidden
          variant="label"
          color={error ? "danger" : "secondaryText"}
          style={styles.label}
        >
          {label}
        </AppText>
        <View style={[styles.inputLine, isInline && layoutStyles.flexible]}>
          <TextInput
            ref={ref}
            aria-label={label}
            accessibilityHint={error?.message ?? unit}
            value={value}
            onChangeText={onChange}
            onBlur={onBlur}
            maxFontSizeMultiplier={2}
            placeholderTextColor={theme.placeholder}
            style={[
              styles.input,
              isQuantity && isInline && styles.quantity,
              inputProps.multiline && styles.multiline,
            ]}
            {...inputProps}
          />
          {unit ? (
            <AppText aria-hidden variant="label" color="secondaryText">
              {unit}
            </AppText>
          ) : null}
        </View>
      </View>
      {error && (
        <AppText role="alert" variant="caption" color="danger" style={styles.error}>
          {error.message}
        </AppText>
      )}
    </View>
  );
}

const useThemedStyles = defineThemedStyles((theme) => ({
  field: { paddingHorizontal: SCREEN_MARGIN },
  stacked: { paddingTop: 12 },
  label: { minWidth: 88 },
  inputLine: { flexDirection: "row", alignItems: "center", gap: 6 },
  input: {
    ...textStyles.label,
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    padding: 0,
    color: theme.text,
  },
  quantity: { textAlign: "right" },
  multiline: { minHeight: 88, paddingVertical: 8, textAlignVertical: "top" },
  error: { paddingBottom: 10 },
}));
