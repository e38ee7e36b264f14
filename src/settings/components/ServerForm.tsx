import FormScreen from "@/forms/FormScreen";
import ServerFields from "@/settings/components/ServerFields";
import { useServerForm } from "@/settings/hooks/useServerForm";
import Footnote from "@/ui/Footnote";

export default function ServerForm() {
  const { control, actions } = useServerForm();
  return (
    <FormScreen actions={actions}>
      <ServerFields control={control} />
      <Footnote>
        Save checks the connection first. Switching to another server clears the readings saved on
        this phone.
      </Footnote>
    </FormScreen>
  );
}
