import { useController, useWatch } from "react-hook-form";
import type { BuoyFormControl } from "@/buoys/buoyForm";
import { useSources } from "@/sources/hooks/useSources";
import ChipBar from "@/ui/ChipBar";
import SectionTitle from "@/ui/SectionTitle";

const TITLE = "Unused codes on this source";

export default function CodeSuggestions({ control }: { control: BuoyFormControl }) {
  const { data: sources } = useSources();
  const sourceId = useWatch({ control, name: "sourceId" });
  const { field } = useController({ control, name: "code" });
  const codes = sources?.find((source) => source.id === sourceId)?.unassignedCodes ?? [];
  if (codes.length === 0) return null;

  return (
    <>
      <SectionTitle title={TITLE} />
      <ChipBar
        label={TITLE}
        options={codes.map((code) => ({ value: code, label: code }))}
        value={field.value}
        onChange={field.onChange}
      />
    </>
  );
}
