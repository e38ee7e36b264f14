import { z } from "zod";

const environmentSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: "must be a postgres:// URL" }),
  ENCRYPTION_KEY: z.string("must be set").regex(/^[0-9a-f]{64}$/i, "must be 64 hexadecimal digits"),
  HOST: z.string().default("127.0.0.1"),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  API_TOKEN: z
    .string()
    .regex(/^[\x21-\x7e]+$/, "must be non-empty printable ASCII without spaces")
    .optional(),
  ALLOWED_HOSTS: z
    .string()
    .transform((list) => list.split(",").map((host) => host.trim().toLowerCase()))
    .default([]),
  ALERT_WEBHOOK_URL: z
    .url({ protocol: /^https?$/, error: "must be an HTTP(S) URL", abort: true })
    .refine((url) => new URL(url).username === "", "must not contain a username or password")
    .optional(),
  FTP_MAX_CONNECTIONS: z.coerce.number().int().min(1).max(64).default(12),
  FTP_TIMEOUT_MS: z.coerce.number().int().min(100).default(10_000),
  LOG_LEVEL: z.enum(["debug", "info", "warn", "error", "silent"]).default("info"),
});

export type Config = z.infer<typeof environmentSchema>;

/** Throws one error that names every invalid variable and none of their values. */
function parseEnvironment<Values>(schema: z.ZodType<Values>, environment: NodeJS.ProcessEnv) {
  const result = schema.safeParse(environment);
  if (result.success) return result.data;
  const causes = result.error.issues.map((issue) => `${issue.path.join(".")} ${issue.message}`);
  throw new Error(`Invalid configuration: ${causes.join("; ")}`);
}

export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  return parseEnvironment(environmentSchema, environment);
}

export function parseDatabaseUrl(environment: NodeJS.ProcessEnv): string {
  return parseEnvironment(environmentSchema.pick({ DATABASE_URL: true }), environment).DATABASE_URL;
}
