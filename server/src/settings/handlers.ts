import type { ServerContext } from "@/context";
import { createRouter } from "@/http/router";
import { getTeamSettings, saveTeamSettings } from "@/settings/queries";
import { getSettingsRoute, updateSettingsRoute } from "@/settings/routes";

export function createSettingsRouter({ db }: ServerContext) {
  return createRouter()
    .openapi(getSettingsRoute, async (c) => c.json(await getTeamSettings(db), 200))
    .openapi(updateSettingsRoute, async (c) => {
      const values = c.req.valid("json");
      await saveTeamSettings(db, values);
      return c.json(values, 200);
    });
}
