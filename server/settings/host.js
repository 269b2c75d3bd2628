import * as z from "zod";
import { parseOrExplain } from "./explain.js";

const DEFAULT_PORT = 4000;
export const DEFAULT_PUBLIC_URL = `http://127.0.0.1:${DEFAULT_PORT}`;

const portError = "Use a port number from 0 to 65535.";

const proxy = z.union([z.enum(["loopback", "linklocal", "uniquelocal"]), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);
const listsProxies = (text) => text.split(",").every((entry) => proxy.safeParse(entry.trim()).success);

const environmentSchema = z.object({
  PORT: z.coerce.number(portError).int(portError).min(0, portError).max(65535, portError).default(DEFAULT_PORT),
  HOST: z.string().default("127.0.0.1"),
  DATA_DIR: z.string().default("belltower-data"),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, "Use an address such as postgres://user:password@host/database.")
    // An address for a Unix socket has no host.
    .refine((url) => URL.canParse(url.replace("@/", "@host/")), "Percent-encode marks in the password: # is %23.")
    .optional(),
  SMTP_URL: z
    .url({ protocol: /^smtps?$/, hostname: /./, error: "Use an address such as smtp://user:password@host:587." })
    .optional(),
  TRUST_PROXY: z.string().refine(listsProxies, "Use addresses or subnets such as 10.0.0.0/8.").default("loopback"),
  LOG_LEVEL: z.enum(["info", "warn", "error", "silent"]).default("info"),
});

/** What the environment says of this machine, passwords included. An empty variable counts as absent. */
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

export const databaseName = (host) => (host.databaseUrl ? "PostgreSQL" : `the embedded database in ${host.dataDir}`);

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

/** Run without the server's environment, a command would change a database that nothing serves, and report success. */
export function readHostOf(settings) {
  if (isLoopback(settings.publicUrl) || process.env.DATABASE_URL || process.env.DATA_DIR) return readHost();
  throw new Error(`publicUrl ${settings.publicUrl} is not local, so set DATABASE_URL as for serve.`);
}
