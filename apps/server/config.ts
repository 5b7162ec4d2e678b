import { availableParallelism } from "node:os";
import { z } from "zod";
import { inferenceConfigSchema } from "./inference/config";
import { StartupError } from "./startup-error";

const MIN_KEY_LENGTH = 32;
const LOOPBACK_HOSTNAMES = ["localhost", "127.0.0.1", "[::1]"];

function isSecureUrl(value: string): boolean {
  if (!URL.canParse(value)) return false;
  const { protocol, hostname } = new URL(value);
  return protocol === "https:" || (protocol === "http:" && LOOPBACK_HOSTNAMES.includes(hostname));
}

const originsSchema = z
  .string()
  .transform((list) => list.split(/[\s,]+/).filter(Boolean))
  .pipe(z.array(z.url({ protocol: /^https?$/ }).transform((url) => new URL(url).origin)));

export const databaseConfigSchema = z.object({
  DATA_DIRECTORY: z.string().default(".data/production"),
  DATABASE_KEY: z.string().min(MIN_KEY_LENGTH, `must have at least ${MIN_KEY_LENGTH} characters`),
});

export const serverConfigSchema = databaseConfigSchema
  .extend({
    HOST: z.string().default("127.0.0.1"),
    PORT: z.coerce.number().int().min(0).max(65_535).default(3_000),
    ALLOWED_ORIGINS: originsSchema.default([]),
    TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
    MAX_LIVE_SESSIONS: z.coerce.number().int().min(1).default(Math.max(2, availableParallelism())),
    LOG_LEVEL: z.enum(["debug", "info", "warn", "error", "silent"]).default("info"),
  })
  .and(inferenceConfigSchema);
export type ServerConfig = z.infer<typeof serverConfigSchema>;

export const productionConfigSchema = serverConfigSchema.and(
  z.object({
    OIDC_ISSUER: z.string().refine(isSecureUrl, "must be an https URL, or http on loopback"),
    OIDC_CLIENT_ID: z.string(),
  }),
);

/** Treats an empty variable as unset. The error names every invalid setting, and never a value. */
export function parseConfig<Config>(
  schema: z.ZodType<Config>,
  environment: Record<string, string | undefined>,
  defaults: Record<string, string> = {},
): Config {
  const settings = {
    ...defaults,
    ...Object.fromEntries(Object.entries(environment).filter(([, value]) => value)),
  };
  const result = schema.safeParse(settings, {
    error: ({ input }) => (input === undefined ? "is not set" : undefined),
  });
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => `  ${String(path[0])}: ${message}`);
  throw new StartupError(["Invalid configuration (see docs/deployment.md):", ...problems].join("\n"));
}
