import { useController, type Control, type FieldPath, type FieldValues } from "react-hook-form";
import SwitchRow from "@/ui/SwitchRow";

type Props<Values extends FieldValues, Output> = {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
};

export default function SwitchField<Values extends FieldValues, Output>({
  control,
  name,
  label,
}: Props<Values, Output>) {
  const { value, onChange } = useController({ control, name }).field;
  return <SwitchRow title={label} value={value} onChange={onChange} />;
}
