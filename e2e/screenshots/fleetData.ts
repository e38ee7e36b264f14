import { randomUUID } from "node:crypto";
import { getTimeMinutesAgo } from "../support/sandbox";

const DAY_MIN = 24 * 60;

/** Adds notes, import problems and a long name to the simulated fleet. Returns route paths. */
export async function extendSimulatedFleet(sandbox) {
  const buoys = await sandbox.callApi("/buoys");
  const getId = (code) => buoys.find((buoy) => buoy.code === code).id;
  const addNote = (note) =>
    sandbox.callApi(`/buoys/${getId("B01")}/annotations`, { id: randomUUID(), ...note });
  await addNote({ text: "Cleaned the sonde", startAt: getTimeMinutesAgo(9 * DAY_MIN) });
  await addNote({
    text: "Weed on the turbidity wiper",
    startAt: getTimeMinutesAgo(13 * DAY_MIN),
    endAt: getTimeMinutesAgo(10 * DAY_MIN),
    excludedParams: ["turb_fnu"],
  });

  const rows = [{ bga_ugl: -0.02 }, { bga_ugl: -0.11, health: "LOW_SONDE_POWER" }];
  sandbox.uploadRows("HARBOR_NORTH_002", [
    { timestamp: "2049-01-01 00:00:00" },
    ...rows.map((row, index) => ({
      timestamp: getTimeMinutesAgo(400 * DAY_MIN - index),
      turb_fnu: 2857.54,
      ...row,
    })),
  ]);
  sandbox.uploadRows("H03", [{ timestamp: getTimeMinutesAgo(5) }]);
  const source = await sandbox.addSource({ label: "Harbor archive" });
  const longNameBuoy = await sandbox.callApi("/buoys", {
    name: "Rappahannock River mouth, north channel marker, spare sonde 2",
    code: "HARBOR_NORTH_002",
    notes: "Recovered after the storm. The drogue needs a new shackle.",
    sourceId: source.id,
  });
  await sandbox.runSync();
  await sandbox.callApi(`/buoys/${longNameBuoy.id}/archive`, { isArchived: true }, "PUT");

  return {
    buoy: `/buoy/${getId("B01")}`,
    offlineBuoy: `/buoy/${getId("B04")}`,
    warningBuoy: `/buoy/${getId("B05")}`,
    emptyBuoy: `/buoy/${getId("B08")}`,
    longNameBuoy: `/buoy/${longNameBuoy.id}`,
    deletedBuoy: `/buoy/${randomUUID()}`,
    source: `/source/${source.id}`,
  };
}
