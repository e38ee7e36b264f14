import { router } from "expo-router";
import AlertBell from "@/alerts/components/AlertBell";
import type { Buoy, Source } from "@/api/types";
import { useBuoys } from "@/buoys/hooks/useBuoys";
import QueryFallback from "@/connection/QueryFallback";
import EmptyFleet from "@/fleet/components/EmptyFleet";
import FleetList from "@/fleet/components/FleetList";
import { useSources } from "@/sources/hooks/useSources";
import { getSourceFailure, isSyncing } from "@/sources/syncStatus";
import { formatAge } from "@/time/formatting";
import { useNow } from "@/time/useNow";
import IconButton from "@/ui/IconButton";
import { formatCount } from "@/ui/numbers";
import ScrollScreen from "@/ui/ScrollScreen";
import TabScreen from "@/ui/TabScreen";

function describeFleet(buoys: Buoy[], sources: Source[], nowMs: number): string {
  const countText = formatCount(buoys.filter((buoy) => !buoy.archivedAt).length, "buoy");
  if (sources.some(isSyncing)) return `${countText} · syncing…`;
  const lastSyncAt = sources
    .filter((source) => !getSourceFailure(source))
    .flatMap((source) => source.lastSyncAt ?? [])
    .sort()
    .at(-1);
  return lastSyncAt ? `${countText} · synced ${formatAge(lastSyncAt, nowMs)}` : countText;
}

export default function FleetScreen() {
  const { data: buoys, error } = useBuoys();
  const { data: sources = [] } = useSources();
  const nowMs = useNow();
  const hasBuoys = buoys !== undefined && buoys.length > 0;

  return (
    <TabScreen
      title="Fleet"
      subtitle={hasBuoys ? describeFleet(buoys, error ? [] : sources, nowMs) : undefined}
      actions={
        <>
          {hasBuoys && <AlertBell />}
          <IconButton icon="add" label="New buoy" onPress={() => router.push("/buoy/new")} />
        </>
      }
    >
      {hasBuoys ? (
        <FleetList buoys={buoys} />
      ) : (
        <ScrollScreen>{buoys ? <EmptyFleet /> : <QueryFallback error={error} />}</ScrollScreen>
      )}
    </TabScreen>
  );
}
