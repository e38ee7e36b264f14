import { router } from "expo-router";
import type { Buoy } from "@/api/types";
import { useBuoys } from "@/buoys/hooks/useBuoys";
import { canAppearOffline } from "@/buoys/status";
import FailureNotice from "@/connection/FailureNotice";
import { useServerAddress } from "@/settings/serverAddress";
import { useSaveTeamSettings, useTeamSettings } from "@/sources/hooks/useTeamSettings";
import ChoiceRow from "@/ui/ChoiceRow";
import { formatCount } from "@/ui/numbers";
import Row from "@/ui/Row";
import Section from "@/ui/Section";

const INTERVALS_MIN = [5, 10, 15, 20, 30, 45, 60];

function getIntervalWarning(buoys: Buoy[], intervalMin: number): string | undefined {
  const count = buoys.filter(
    (buoy) => !buoy.archivedAt && canAppearOffline(buoy, intervalMin),
  ).length;
  return count > 0
    ? `${formatCount(count, "healthy buoy")} can read Offline between syncs.`
    : undefined;
}

function buildIntervalOptions(buoys: Buoy[], currentIntervalMin: number) {
  return [...new Set([...INTERVALS_MIN, currentIntervalMin])]
    .sort((a, b) => a - b)
    .map((value) => ({
      value,
      label: `Every ${value} min`,
      description: getIntervalWarning(buoys, value),
    }));
}

export default function SyncSection() {
  const { data: buoys = [] } = useBuoys();
  const { data: settings } = useTeamSettings();
  const save = useSaveTeamSettings();
  const { serverUrl } = useServerAddress();

  return (
    <>
      <Section
        title="Sync"
        footer={settings && getIntervalWarning(buoys, settings.syncIntervalMin)}
      >
        {settings && (
          <ChoiceRow
            title="Auto-sync"
            description="Applies to the whole team."
            options={buildIntervalOptions(buoys, settings.syncIntervalMin)}
            value={(save.isPending ? save.variables : settings).syncIntervalMin}
            onChange={(syncIntervalMin) => save.mutate({ syncIntervalMin })}
          />
        )}
        <Row
          title="Server"
          value={serverUrl.replace(/^https?:\/\//, "")}
          onPress={() => router.push("/server")}
        />
      </Section>
      {save.isError && (
        <FailureNotice
          title="Couldn’t change auto-sync"
          error={save.error}
          onRetry={() => save.mutate(save.variables)}
        />
      )}
    </>
  );
}
