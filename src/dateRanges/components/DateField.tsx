import { StyleSheet, View } from "react-native";
import { useServices } from "@/services/context";
import type { DatePickerProps } from "@/services/types";
import { formatDate, formatDateTime } from "@/time/formatting";
import AppText from "@/ui/AppText";
import { MIN_TOUCH_SIZE, useAppTheme } from "@/ui/theme";

type Props = Pick<DatePickerProps, "label" | "value" | "mode" | "onChange">;

export default function DateField(props: Props) {
  const { DatePicker } = useServices();
  const theme = useAppTheme();
  return (
    <DatePicker {...props} accentColor={theme.accent}>
      <View style={styles.value}>
        <AppText variant="label" color="accent" maxFontSizeMultiplier={1.3}>
          {props.mode === "date" ? formatDate(props.value) : formatDateTime(props.value)}
        </AppText>
      </View>
    </DatePicker>
  );
}

const styles = StyleSheet.create({
  value: { minHeight: MIN_TOUCH_SIZE, justifyContent: "center" },
});
