import { resolve } from 'node:path';
import { z } from 'zod';
import { readProviders, type Provider } from './identities/providerSettings';

const environment = z.object({
  PORT: z.coerce.number('must be a number').int().min(0).max(65535).default(4400),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default('./data'),
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// URL' }).optional(),
  PUBLIC_URL: z.url({ protocol: /^https?$/, error: 'must be an http:// or https:// URL' }).optional(),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }).optional(),
  MAIL_FROM: z.string().regex(/\S@\S/, 'must hold an e-mail address').optional(),
  RATE_LIMIT_SCALE: z.coerce.number('must be a number').positive().default(1),
  TRUST_PROXY: z.string().optional(),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('warn'),
});

export type Settings = z.output<typeof environment> & { providers: Provider[] };

/** A problem that the operator can mend. The command prints its message without a stack. */
export class SetupError extends Error {}

export function readSettings(variables: Record<string, string | undefined>): Settings {
  const given = Object.fromEntries(Object.entries(variables).filter(([, value]) => value?.trim()));
  const { data, error } = environment.safeParse(given);
  const { providers, problems } = readProviders(given);
  problems.unshift(...(error?.issues ?? []).map(({ path, message }) => `${path.join()}: ${message}`));
  if (error || problems.length > 0) throw new SetupError(problems.join('\n'));
  return {
    ...data,
    providers,
    DATA_DIR: resolve(data.DATA_DIR),
    PUBLIC_URL: data.PUBLIC_URL?.replace(/\/+$/, ''),
  };
}
