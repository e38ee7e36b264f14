import { z } from "@hono/zod-openapi";

const INTERVAL_MESSAGE = "Choose an interval from 5 to 60 minutes.";

export const teamSettingsSchema = z
  .object({
    syncIntervalMin: z.int(INTERVAL_MESSAGE).min(5, INTERVAL_MESSAGE).max(60, INTERVAL_MESSAGE),
  })
  .openapi("TeamSettings");

export type TeamSettings = z.infer<typeof teamSettingsSchema>;
