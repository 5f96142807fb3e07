import { normalisePhone } from '@drug-directory/core/accounts';
import { z } from 'zod';
import { readDatabaseSettings } from './database/settings.js';
import { InputError } from './inputError.js';

const phone = z.string().transform(normalisePhone).pipe(z.string('Write one phone number, such as +967 771 234 567.'));

const settings = z.object({
  HOST: z.string().optional(),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  JWT_SECRET: z.string().optional(),
  // A whole mobile carrier can stand behind one address.
  RATE_LIMIT_PER_MINUTE: z.coerce.number().int().positive().default(6000),
  // Addresses or ranges, split by commas. Only their X-Forwarded-For is believed.
  TRUST_PROXY: z.string().optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  CONTACT_PHONE: phone.optional(),
  CONTACT_WHATSAPP: phone.optional(),
  CONTACT_EMAIL: z.email().optional(),
  APPLE_BUNDLE_ID: z.string().optional(),
  APPLE_APP_ID: z.coerce.number().int().positive().optional(),
  // Apple Root CA - G3.
  APPLE_ROOT_SHA256: z.hash('sha256').default('63343abfb89a6a03ebb57e9b3f5fa7be7c4f5c756f3017b3a8c488c3653e9179'),
  GOOGLE_PLAY_PACKAGE: z.string().optional(),
  GOOGLE_PLAY_KEY_FILE: z.string().optional(),
  GOOGLE_PLAY_API_URL: z.url().default('https://androidpublisher.googleapis.com'),
  ACCEPT_TEST_PURCHASES: z.stringbool().default(false),
});

/** The settings under their names in the environment. An empty variable counts as unset. */
export function readConfig(environment = process.env) {
  const result = settings.safeParse(Object.fromEntries(Object.entries(environment).filter(([, value]) => value)));
  if (!result.success) throw new InputError(`A setting is wrong.\n${z.prettifyError(result.error)}`);
  return { ...result.data, ...readDatabaseSettings(environment), demo: false };
}
