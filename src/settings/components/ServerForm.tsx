import { useEffect } from "react";
import FormScreen from "@/forms/FormScreen";
import { useServices } from "@/services/context";
import ServerFields from "@/settings/components/ServerFields";
import { useServerForm } from "@/settings/hooks/useServerForm";
import { loadServerAddress } from "@/settings/serverAddress";
import Footnote from "@/ui/Footnote";
import { closeScreen } from "@/ui/navigation";

export default function ServerForm() {
  const services = useServices();
  const { control, actions } = useServerForm(closeScreen);

  // A new address remounts the navigator, so it takes effect only after this form has closed.
  useEffect(() => {
    return () => {
      loadServerAddress(services);
    };
  }, [services]);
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
