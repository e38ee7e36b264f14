import SwitchRow from "@/ui/SwitchRow";

type Props = {
  subtitle?: string;
  applyExclusions: boolean;
  onChange: (applyExclusions: boolean) => void;
};

export default function ExclusionSwitch({ subtitle, applyExclusions, onChange }: Props) {
  return (
    <SwitchRow
      title="Include excluded periods"
      subtitle={subtitle}
      value={!applyExclusions}
      onChange={(isIncluded) => onChange(!isIncluded)}
    />
  );
}
