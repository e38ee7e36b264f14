import { useController, useFormState } from "react-hook-form";
import { TextInput, View } from "react-native";
import type { RulesFormControl } from "@/alerts/rulesForm";
import type { NumericParameterName } from "@/api/types";
import { SIGNED_DECIMAL_INPUT } from "@/forms/inputProps";
import { PARAMETERS } from "@/parameters/definitions";
import { getDisplayUnit } from "@/parameters/display";
import { useDeviceSettings } from "@/settings/deviceSettings";
import AppText, { textStyles } from "@/ui/AppText";
import { useIsInlineForm } from "@/ui/layout";
import Row from "@/ui/Row";
import { defineThemedStyles, MIN_TOUCH_SIZE, useAppTheme } from "@/ui/theme";

const BOUND_LABELS = { min: "Min", max: "Max" };

type Props = { control: RulesFormControl; param: NumericParameterName; index: number };

function BoundInput({
  control,
  param,
  index,
  bound,
}: Props & { bound: keyof typeof BOUND_LABELS }) {
  const theme = useAppTheme();
  const styles = useThemedStyles();
  const { ref, value, onChange } = useController({
    control,
    name: `limits.${index}.${bound}`,
  }).field;
  return (
    <TextInput
      ref={ref}
      aria-label={`${PARAMETERS[param].label} ${BOUND_LABELS[bound]}`}
      placeholder={BOUND_LABELS[bound]}
      placeholderTextColor={theme.secondaryText}
      maxFontSizeMultiplier={1.3}
      value={value}
      onChangeText={onChange}
      style={[styles.input, value !== "" && textStyles.title]}
      {...SIGNED_DECIMAL_INPUT}
    />
  );
}

export default function LimitRow(props: Props) {
  const styles = useThemedStyles();
  const { symbol } = getDisplayUnit(props.param, useDeviceSettings());
  const errors = useFormState({ control: props.control }).errors.limits?.[props.index];
  const errorMessage = errors?.min?.message ?? errors?.max?.message;

  const isInline = useIsInlineForm();
  const inputs = (
    <View style={styles.inputs}>
      <BoundInput {...props} bound="min" />
      <BoundInput {...props} bound="max" />
    </View>
  );

  return (
    <Row title={PARAMETERS[props.param].label} subtitle={symbol} accessory={isInline && inputs}>
      {!isInline && inputs}
      {errorMessage && (
        <AppText role="alert" variant="caption" color="danger">
          {errorMessage}
        </AppText>
      )}
    </Row>
  );
}

const useThemedStyles = defineThemedStyles((theme) => ({
  inputs: { flexDirection: "row", gap: 8, paddingVertical: 8 },
  input: {
    ...textStyles.body,
    width: 68,
    height: MIN_TOUCH_SIZE,
    padding: 0,
    borderRadius: 12,
    textAlign: "center",
    color: theme.text,
    backgroundColor: theme.background,
  },
}));
