import { useMutation } from "@tanstack/react-query";
import { Linking } from "react-native";
import FailureNotice from "@/connection/FailureNotice";
import { useServices } from "@/services/context";
import { updateDeviceSettings, useDeviceSettings } from "@/settings/deviceSettings";
import Notice from "@/ui/Notice";
import Section from "@/ui/Section";
import SwitchRow from "@/ui/SwitchRow";

export default function NotificationSection() {
  const { notifications } = useServices();
  const { areNotificationsEnabled } = useDeviceSettings();
  const toggle = useMutation({
    async mutationFn(shouldEnable: boolean) {
      const isEnabled = shouldEnable && (await notifications.startChecks());
      await updateDeviceSettings({ areNotificationsEnabled: isEnabled });
      if (!shouldEnable) await notifications.stopChecks();
      return { isRefused: shouldEnable && !isEnabled };
    },
  });

  return (
    <>
      <Section
        title="Notifications"
        footer="Neritic checks for alerts in the background. Your phone decides how often, and it can be hours between checks. For prompt alerts, set up the server’s webhook."
      >
        <SwitchRow
          title="Notify me of alerts"
          value={areNotificationsEnabled}
          onChange={toggle.mutate}
        />
      </Section>
      {toggle.data?.isRefused && (
        <Notice
          color="warning"
          icon="bell"
          title="Notifications aren’t allowed"
          message="Allow them for Neritic in your phone’s settings."
          action={{ label: "Settings", onPress: () => Linking.openSettings() }}
        />
      )}
      <FailureNotice
        title="Couldn’t change notifications"
        error={toggle.error}
        onRetry={() => toggle.mutate(!areNotificationsEnabled)}
      />
    </>
  );
}
