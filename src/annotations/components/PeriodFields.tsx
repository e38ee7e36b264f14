import { Controller, useWatch } from "react-hook-form";
import type { AnnotationFormControl } from "@/annotations/annotationForm";
import DateField from "@/dateRanges/components/DateField";
import SwitchField from "@/forms/SwitchField";
import { PARAMETER_OPTIONS } from "@/parameters/definitions";
import CheckboxChips from "@/ui/CheckboxChips";
import Footnote from "@/ui/Footnote";
import Row from "@/ui/Row";
import Section from "@/ui/Section";

type Props = { control: AnnotationFormControl };

function TimeRow({ control, name, label }: Props & { name: "startAt" | "endAt"; label: string }) {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <Row
          title={label}
          subtitle={fieldState.error?.message}
          subtitleColor="danger"
          accessory={
            <DateField
              label={label}
              mode="datetime"
              value={field.value}
              onChange={field.onChange}
            />
          }
        />
      )}
    />
  );
}

export default function PeriodFields({ control }: Props) {
  const hasPeriod = useWatch({ control, name: "hasPeriod" });
  return (
    <>
      <Section>
        <SwitchField control={control} name="hasPeriod" label="Covers a period" />
        <TimeRow control={control} name="startAt" label={hasPeriod ? "From" : "Time"} />
        {hasPeriod && <TimeRow control={control} name="endAt" label="To" />}
      </Section>
      {hasPeriod && (
        <>
          <Controller
            control={control}
            name="excludedParams"
            render={({ field }) => (
              <CheckboxChips
                title="Exclude from statistics"
                options={PARAMETER_OPTIONS}
                values={field.value}
                onChange={field.onChange}
              />
            )}
          />
          <Footnote>
            Trends and exports leave these values out. The readings themselves are kept.
          </Footnote>
        </>
      )}
    </>
  );
}
