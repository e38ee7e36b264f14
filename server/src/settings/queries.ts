import type { Database } from "@/db/client";
import { settings } from "@/db/schema";
import type { TeamSettings } from "@/settings/schemas";

const DEFAULT_SETTINGS: TeamSettings = { syncIntervalMin: 10 };

export async function getTeamSettings(db: Database): Promise<TeamSettings> {
  const [row] = await db.select({ syncIntervalMin: settings.syncIntervalMin }).from(settings);
  return row ?? DEFAULT_SETTINGS;
}

export async function saveTeamSettings(db: Database, values: TeamSettings): Promise<void> {
  await db.insert(settings).values(values).onConflictDoUpdate({ target: settings.id, set: values });
}
