import { xor } from "es-toolkit/array";
import { useState } from "react";
import type { Buoy, NumericParameterName, ParameterName } from "@/api/types";
import { NUMERIC_PARAMETER_NAMES, PARAMETERS } from "@/parameters/definitions";
import { MAX_COMPARED_BUOY_COUNT, type Comparison } from "@/trends/comparison";
import BottomSheet from "@/ui/BottomSheet";
import Row from "@/ui/Row";
import SegmentedControl from "@/ui/SegmentedControl";

const MODE_OPTIONS = [
  { value: "buoys", label: "Other buoys" },
  { value: "parameter", label: "Second parameter" },
] as const;

type Props = {
  otherBuoys: Buoy[];
  param: ParameterName;
  comparison: Comparison;
  onChange: (comparison: Comparison) => void;
  isOpen: boolean;
  onClose: () => void;
};

export default function ComparisonSheet({
  otherBuoys,
  param,
  comparison,
  onChange,
  ...sheetProps
}: Props) {
  const [mode, setMode] = useState<"buoys" | "parameter">("buoys");
  const listsBuoys = mode === "buoys" && otherBuoys.length > 0;

  function renderBuoyRow({ id, name }: Buoy) {
    // Choosing one more than the maximum replaces the earliest choice.
    const buoyIds = xor(comparison.buoyIds, [id]).slice(-MAX_COMPARED_BUOY_COUNT);
    const isChecked = comparison.buoyIds.includes(id);
    return (
      <Row
        title={name}
        selection={{ role: "checkbox", isChecked }}
        onPress={() => onChange({ buoyIds })}
      />
    );
  }

  function renderParameterRow(name: NumericParameterName) {
    const isChecked = comparison.param === name;
    return (
      <Row
        title={PARAMETERS[name].label}
        selection={{ role: "checkbox", isChecked }}
        onPress={() => onChange({ buoyIds: [], param: isChecked ? undefined : name })}
      />
    );
  }

  return (
    <BottomSheet<Buoy | NumericParameterName>
      {...sheetProps}
      title="Compare with"
      description={listsBuoys ? "Up to three, on the same axis." : "One, on its own axis."}
      items={listsBuoys ? otherBuoys : NUMERIC_PARAMETER_NAMES.filter((name) => name !== param)}
      renderRow={(item) =>
        typeof item === "string" ? renderParameterRow(item) : renderBuoyRow(item)
      }
    >
      {otherBuoys.length > 0 && (
        <SegmentedControl
          label="Kind of comparison"
          options={MODE_OPTIONS}
          value={mode}
          onChange={setMode}
        />
      )}
    </BottomSheet>
  );
}
