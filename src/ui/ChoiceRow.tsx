import { useState } from "react";
import { Keyboard } from "react-native";
import BottomSheet from "@/ui/BottomSheet";
import { playSelectionHaptic } from "@/ui/haptics";
import Row from "@/ui/Row";

export type Option<Value> = { value: Value; label: string; description?: string };

type Props<Value> = {
  title: string;
  /** Shown above the options. */
  description?: string;
  error?: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

/** A row that shows the selected option and opens the list of options. */
export default function ChoiceRow<Value>({ title, options, value, ...props }: Props<Value>) {
  const [isOpen, setIsOpen] = useState(false);

  function openOptions() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function selectOption(option: Option<Value>) {
    playSelectionHaptic();
    setIsOpen(false);
    props.onChange(option.value);
  }

  return (
    <>
      <Row
        title={title}
        value={options.find((option) => option.value === value)?.label ?? "Choose"}
        subtitle={props.error}
        subtitleColor="danger"
        onPress={openOptions}
      />
      <BottomSheet
        title={title}
        description={props.description}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        items={options}
        renderRow={(option) => (
          <Row
            title={option.label}
            subtitle={option.description}
            selection={{ role: "radio", isChecked: option.value === value }}
            onPress={() => selectOption(option)}
          />
        )}
      />
    </>
  );
}
