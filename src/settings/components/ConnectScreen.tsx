import { View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import FormScrollView from "@/forms/FormScrollView";
import { useServices } from "@/services/context";
import ServerFields from "@/settings/components/ServerFields";
import { useServerForm } from "@/settings/hooks/useServerForm";
import { loadServerAddress } from "@/settings/serverAddress";
import Button from "@/ui/Button";
import EmptyState from "@/ui/EmptyState";
import { layoutStyles } from "@/ui/layout";

export default function ConnectScreen() {
  const services = useServices();
  const { control, actions } = useServerForm(() => loadServerAddress(services));
  return (
    <SafeAreaView edges={["top"]} style={layoutStyles.flexible}>
      <FormScrollView failure={actions.failure}>
        <EmptyState
          title="Connect to your server"
          message="Neritic shows the buoys that your team’s server collects from FTP."
        />
        <ServerFields control={control} />
        <Button label="Connect" isBusy={actions.isBusy} onPress={actions.submitForm} />
        <View style={layoutStyles.flexible} />
      </FormScrollView>
    </SafeAreaView>
  );
}
