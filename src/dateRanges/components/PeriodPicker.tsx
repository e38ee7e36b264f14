import dayjs from "dayjs";
import { StyleSheet, View } from "react-native";
import DateField from "@/dateRanges/components/DateField";
import {
  changePeriodKind,
  createDayPeriod,
  formatDay,
  getPeriodError,
  PRESET_OPTIONS,
  type CalendarPeriod,
  type Period,
} from "@/dateRanges/periods";
import IconButton from "@/ui/IconButton";
import { layoutStyles } from "@/ui/layout";
import Notice from "@/ui/Notice";
import Row from "@/ui/Row";
import Section from "@/ui/Section";
import SegmentedControl from "@/ui/SegmentedControl";

const KIND_OPTIONS: { value: Period["kind"]; label: string }[] = [
  ...PRESET_OPTIONS,
  { value: "day", label: "Day" },
  { value: "range", label: "Range" },
];

const RANGE_FIELDS = [
  { name: "firstDay", label: "From" },
  { name: "lastDay", label: "To" },
] as const;

type Props<Value> = { period: Value; onChange: (period: Period) => void };

function DayStepper({ period, onChange }: Props<CalendarPeriod>) {
  const day = dayjs(period.firstDay);
  const selectDay = (instant: dayjs.ConfigType) => onChange(createDayPeriod(instant));
  return (
    <Section>
      <View style={[layoutStyles.row, styles.stepper]}>
        <IconButton
          isPlain
          icon="previous"
          label="Previous day"
          onPress={() => selectDay(day.subtract(1, "day"))}
        />
        <DateField label="Date" mode="date" value={day.toDate()} onChange={selectDay} />
        <IconButton
          isPlain
          icon="next"
          label="Next day"
          onPress={() => selectDay(day.add(1, "day"))}
        />
      </View>
    </Section>
  );
}

function RangeFields({ period, onChange }: Props<CalendarPeriod>) {
  return (
    <Section>
      {RANGE_FIELDS.map(({ name, label }) => (
        <Row
          key={name}
          title={label}
          accessory={
            <DateField
              label={label}
              mode="date"
              value={dayjs(period[name]).toDate()}
              onChange={(date) => onChange({ ...period, [name]: formatDay(date) })}
            />
          }
        />
      ))}
    </Section>
  );
}

export default function PeriodPicker({ period, onChange }: Props<Period>) {
  const error = getPeriodError(period);
  return (
    <>
      <SegmentedControl
        label="Period"
        options={KIND_OPTIONS}
        value={period.kind}
        onChange={(kind) => onChange(changePeriodKind(period, kind, Date.now()))}
      />
      {period.kind === "day" && <DayStepper period={period} onChange={onChange} />}
      {period.kind === "range" && <RangeFields period={period} onChange={onChange} />}
      {error && <Notice color="danger" icon="error" title={error} />}
    </>
  );
}

const styles = StyleSheet.create({ stepper: { justifyContent: "space-between", padding: 3 } });
