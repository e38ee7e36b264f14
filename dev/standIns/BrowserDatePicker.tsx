import dayjs from "dayjs";
import { View } from "react-native";
import type { DatePickerProps } from "@/services/types";

export default function BrowserDatePicker({
  label,
  value,
  mode,
  onChange,
  children,
}: DatePickerProps) {
  return (
    <View>
      {children}
      <input
        className="date-input"
        aria-label={label}
        type={mode === "date" ? "date" : "datetime-local"}
        value={dayjs(value).format(mode === "date" ? "YYYY-MM-DD" : "YYYY-MM-DDTHH:mm")}
        onClick={({ currentTarget }) => currentTarget.showPicker()}
        onChange={({ target }) => target.value && onChange(dayjs(target.value).toDate())}
      />
    </View>
  );
}
