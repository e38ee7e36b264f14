import { isIP } from "node:net";
import { z } from "@hono/zod-openapi";
import { syncStatus } from "@/db/schema";
import { createTextSchema } from "@/http/schemas";

const PORT_MESSAGE = "Enter a port from 1 to 65535.";
const OFFSET_MESSAGE = "Choose a time zone from UTC−12:00 to UTC+14:00.";
const CONTROL_CHARACTER_MESSAGE = "Remove the line breaks and control characters.";

/** A line break would terminate the FTP command that carries `text`. */
function isCommandArgument(text: string): boolean {
  return !/\p{Cc}/u.test(text);
}

const passwordSchema = z
  .string("Enter the password.")
  .max(255, "Use at most 255 characters.")
  .refine(isCommandArgument, CONTROL_CHARACTER_MESSAGE);

const connectionSchema = z.object({
  host: createTextSchema(253, "Enter the host.").refine(
    (host) => isIP(host) !== 0 || /^[\p{L}\d_.-]+$/u.test(host),
    "Enter a host name or IP address, without ftp:// or a port.",
  ),
  port: z.int(PORT_MESSAGE).min(1, PORT_MESSAGE).max(65535, PORT_MESSAGE).default(21),
  basePath: createTextSchema(500)
    .refine(isCommandArgument, CONTROL_CHARACTER_MESSAGE)
    .overwrite((path) => path || "/")
    .default("/"),
  username: createTextSchema(255, "Enter the username.").refine(
    isCommandArgument,
    CONTROL_CHARACTER_MESSAGE,
  ),
  password: passwordSchema
    .default("")
    .describe(
      "For a saved source, blank keeps the stored password while host, port, username and useTls are unchanged.",
    ),
  useTls: z.boolean().default(true),
});

export const sourceInputSchema = connectionSchema
  .extend({
    label: createTextSchema(100).default("").describe("Defaults to the host."),
    utcOffsetMin: z
      .int(OFFSET_MESSAGE)
      .min(-720, OFFSET_MESSAGE)
      .max(840, OFFSET_MESSAGE)
      .optional()
      .describe("The loggers' time zone. Defaults to 0, or on update to the stored value."),
  })
  .openapi("SourceInput");

export const connectionTestInputSchema = connectionSchema
  .extend({ sourceId: z.guid().optional() })
  .openapi("ConnectionTestInput");

export const connectionTestResultSchema = z
  .object({
    status: z.enum(["ok", "auth_failed", "unreachable"]),
    message: z.string(),
    codes: z.array(z.string()).describe("The buoy codes in the newest date directories."),
  })
  .openapi("ConnectionTestResult");

export const sourceSchema = z
  .object({
    id: z.uuid(),
    label: z.string(),
    host: z.string(),
    port: z.int(),
    basePath: z.string(),
    username: z.string(),
    useTls: z.boolean(),
    utcOffsetMin: z.int(),
    lastSyncAt: z.date().nullable(),
    lastSyncStatus: z.enum(syncStatus.enumValues).nullable(),
    lastError: z.string().nullable(),
    syncProgress: z
      .object({ importedFileCount: z.int(), totalFileCount: z.int() })
      .nullable()
      .describe("Set from the moment a sync is requested until it ends."),
    buoyCount: z.int(),
    unassignedCodes: z.array(z.string()).describe("Codes on the server that no buoy uses."),
  })
  .openapi("Source");

export type Source = z.infer<typeof sourceSchema>;
export type SourceInput = z.infer<typeof sourceInputSchema>;
export type ConnectionInput = z.infer<typeof connectionSchema>;
export type ConnectionTestInput = z.infer<typeof connectionTestInputSchema>;
export type ConnectionTestResult = z.infer<typeof connectionTestResultSchema>;
