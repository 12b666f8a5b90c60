import * as z from 'zod/mini';

const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

function isSecureUrl(text: string): boolean {
  if (!URL.canParse(text)) return false;
  const { protocol, hostname } = new URL(text);
  return protocol === 'https:' || (protocol === 'http:' && LOOPBACK_HOSTNAMES.includes(hostname));
}

export const secureUrlSchema = z
  .string('must be a URL')
  .check(z.refine(isSecureUrl, 'must be an https URL; http is allowed on loopback only'));

interface Setting {
  name: string;
  value(): unknown;
}

/** Parses a parameter or secret. The error names the setting and its fault, never its value. */
export function readSetting<Value>(setting: Setting, schema: z.ZodMiniType<Value>): Value {
  const value = setting.value();
  if (value === '') throw new Error(`${setting.name} is not set`);

  const result = schema.safeParse(value);
  if (result.success) return result.data;

  const faults = result.error.issues.map(
    (issue) => `${[setting.name, ...issue.path].join('.')} ${issue.message}`,
  );
  throw new Error(faults.join('; '));
}
