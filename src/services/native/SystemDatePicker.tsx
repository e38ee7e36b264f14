import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { Platform, TouchableOpacity } from "react-native";
import type { DatePickerProps } from "@/services/types";

function openAndroidDialog(mode: "date" | "time", value: Date, onChange: (value: Date) => void) {
  DateTimePickerAndroid.open({
    mode,
    value,
    is24Hour: true,
    onValueChange: (_event, date) => onChange(date),
  });
}

export default function SystemDatePicker(props: DatePickerProps) {
  const { label, value, mode, accentColor, onChange, children } = props;

  if (Platform.OS === "ios") {
    return (
      <DateTimePicker
        accessibilityLabel={label}
        display="compact"
        mode={mode}
        value={value}
        accentColor={accentColor}
        onValueChange={(_event, date) => onChange(date)}
      />
    );
  }

  // Android has no combined picker, so the time dialog follows the date dialog.
  const handleDate = (date: Date) =>
    mode === "date" ? onChange(date) : openAndroidDialog("time", date, onChange);
  return (
    <TouchableOpacity
      role="button"
      accessibilityHint={label}
      onPress={() => openAndroidDialog("date", value, handleDate)}
    >
      {children}
    </TouchableOpacity>
  );
}
