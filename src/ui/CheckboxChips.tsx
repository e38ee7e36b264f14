import { xor } from "es-toolkit/array";
import { View } from "react-native";
import Chip from "@/ui/Chip";
import { layoutStyles } from "@/ui/layout";
import SectionTitle from "@/ui/SectionTitle";
import TextButton from "@/ui/TextButton";

type Props<Value> = {
  title: string;
  options: readonly { value: Value; label: string }[];
  values: Value[];
  onChange: (values: Value[]) => void;
};

export default function CheckboxChips<Value extends string>({
  title,
  options,
  values,
  onChange,
}: Props<Value>) {
  const action =
    values.length === options.length ? (
      <TextButton label="Clear all" onPress={() => onChange([])} />
    ) : (
      <TextButton label="Select all" onPress={() => onChange(options.map(({ value }) => value))} />
    );
  return (
    <View>
      <SectionTitle title={title} action={action} />
      <View style={layoutStyles.wrappingRow}>
        {options.map(({ value, label }) => (
          <Chip
            key={value}
            role="checkbox"
            label={label}
            selectedIcon="check"
            isSelected={values.includes(value)}
            onPress={() => onChange(xor(values, [value]))}
          />
        ))}
      </View>
    </View>
  );
}
