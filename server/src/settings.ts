import { createPrivateKey } from 'node:crypto';
import { z } from 'zod';

const MIN_SECRET_LENGTH = 32;

// Each group is set whole or not at all.
const SETTING_GROUPS = [
  ['SMTP_URL', 'MAIL_FROM'],
  ['APPLE_CLIENT_ID', 'APPLE_TEAM_ID', 'APPLE_KEY_ID', 'APPLE_PRIVATE_KEY'],
];

const listSchema = z
  .string()
  .default('')
  .transform((text) =>
    text
      .split(',')
      .map((item) => item.trim())
      .filter(Boolean),
  );

const privateKeySchema = z.string().transform((pem, context) => {
  try {
    return createPrivateKey(pem.replaceAll('\\n', '\n'));
  } catch {
    context.addIssue('Expected a PEM private key');
    return z.NEVER;
  }
});

const proxySchema = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  'Expected an IP address or a CIDR range',
);

const settingsSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'Expected a postgres:// URL'),
  TOKEN_SECRET: z.string().min(MIN_SECRET_LENGTH),
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  LOG_LEVEL: z.enum(['error', 'warn', 'info', 'debug']).default('info'),
  TRUSTED_PROXIES: listSchema.pipe(z.array(proxySchema)),
  SMTP_URL: z
    .url({ protocol: /^smtps?$/, error: 'Expected an smtp:// or smtps:// URL' })
    .optional(),
  MAIL_FROM: z.string().optional(),
  GOOGLE_CLIENT_IDS: listSchema,
  APPLE_CLIENT_ID: z.string().optional(),
  APPLE_TEAM_ID: z.string().optional(),
  APPLE_KEY_ID: z.string().optional(),
  APPLE_PRIVATE_KEY: privateKeySchema.optional(),
});
export type Settings = z.infer<typeof settingsSchema>;

/** An empty variable counts as unset. The error names each invalid variable, never its value. */
export function parseSettings(environment: NodeJS.ProcessEnv): Settings {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = settingsSchema.safeParse(variables, {
    error: (issue) => (issue.input === undefined ? 'Required' : undefined),
  });
  const usedGroups = SETTING_GROUPS.filter((names) => names.some((name) => name in variables));
  const problems = [
    ...(result.error?.issues ?? []).map(({ path, message }) => `${String(path[0])}: ${message}`),
    ...usedGroups
      .flat()
      .filter((name) => !(name in variables))
      .map((name) => `${name}: Required with the other settings of its group`),
  ];
  if (!result.success || problems.length > 0)
    throw new Error(`Invalid settings. ${problems.join('; ')}`);
  return result.data;
}
