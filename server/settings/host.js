import * as z from "zod";
import { parseOrExplain } from "./explain.js";

const portError = "Use a port number from 0 to 65535.";

const environmentSchema = z.object({
  PORT: z.coerce.number(portError).int(portError).min(0, portError).max(65535, portError).default(4000),
  HOST: z.string().default("127.0.0.1"),
  DATA_DIR: z.string().default("belltower-data"),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, "Use an address such as postgres://user:password@host/database.")
    .optional(),
  SMTP_URL: z
    .url({ protocol: /^smtps?$/, hostname: /./, error: "Use an address such as smtp://user:password@host:587." })
    .optional(),
  TRUST_PROXY: z.string().default("loopback"),
  LOG_LEVEL: z.enum(["info", "warn", "error", "silent"]).default("info"),
});

/** Secrets and facts about the host, from the environment. An empty variable counts as absent. */
export function readHost(environment = process.env) {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const values = parseOrExplain(environmentSchema, given, "Environment");
  return {
    port: values.PORT,
    address: values.HOST,
    dataDir: values.DATA_DIR,
    databaseUrl: values.DATABASE_URL,
    smtpUrl: values.SMTP_URL,
    trustProxy: values.TRUST_PROXY,
    logLevel: values.LOG_LEVEL,
  };
}

export const isLoopback = (url) => /^(localhost|127(\.\d+){3}|\[::1\])$/i.test(new URL(url).hostname);

/** A campus that real students reach must not lose data in a power cut, or be unable to send sign-in codes. */
export function assertFitForPublic(settings, host) {
  const missing = [!host.databaseUrl && "DATABASE_URL", !host.smtpUrl && "SMTP_URL"].filter(Boolean);
  if (isLoopback(settings.publicUrl) || missing.length === 0) return;
  throw new Error(
    `publicUrl ${settings.publicUrl} is not local, so set ${missing.join(" and ")}. ` +
      "A real campus needs PostgreSQL and a mail server; the embedded database is for trials.",
  );
}
