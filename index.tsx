import { registerRootComponent } from "expo";
import { notifyNewAlerts } from "@/alerts/notifications";
import AppRoot from "@/AppRoot";
import { nativeServices } from "@/services/native";
import { defineAlertCheckTask } from "@/services/native/notifications";

// The operating system can start this task without mounting the app.
defineAlertCheckTask(() => notifyNewAlerts(nativeServices));

function App() {
  return <AppRoot services={nativeServices} />;
}

registerRootComponent(App);
