import * as z from 'zod/mini';

import { readSetting, secureUrlSchema } from '../platform/configuration';
import { oidcProviders } from '../platform/parameters';

const requiredTextSchema = z.string('is missing').check(z.minLength(1, 'is empty'));

const ENTRA_ISSUER_PATTERN = /\/([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})\/v2\.0$/;

const kindSchema = z.enum(['standard', 'google', 'entra'], 'must be standard, google or entra');

// These hosts get their stricter checks whatever `kind` says.
const KIND_BY_HOSTNAME: Record<string, z.infer<typeof kindSchema>> = {
  'accounts.google.com': 'google',
  'login.microsoftonline.com': 'entra',
};

export function getEntraTenantId(issuer: string): string | undefined {
  return ENTRA_ISSUER_PATTERN.exec(issuer)?.[1];
}

const providerEntrySchema = z.object(
  {
    kind: z._default(kindSchema, 'standard'),
    domain: z
      .string('is missing')
      .check(z.toLowerCase(), z.regex(z.regexes.domain, 'must be a domain such as example.com')),
    issuer: secureUrlSchema,
    clientId: requiredTextSchema,
    clientSecret: requiredTextSchema,
  },
  'must be an object',
);

const providerSchema = z
  .pipe(
    providerEntrySchema,
    z.transform((entry) => ({
      ...entry,
      kind: KIND_BY_HOSTNAME[new URL(entry.issuer).hostname] ?? entry.kind,
    })),
  )
  .check(
    z.refine(({ kind, issuer }) => kind !== 'entra' || getEntraTenantId(issuer) !== undefined, {
      path: ['issuer'],
      error: 'must end with /TENANT_ID/v2.0 for Entra ID',
    }),
  );

function parseJson(text: string, context: z.core.ParsePayload): unknown {
  try {
    return JSON.parse(text);
  } catch {
    // The SyntaxError's message quotes the text, which holds client secrets.
    context.issues.push({ code: 'custom', message: 'must be JSON', input: text });
    return z.NEVER;
  }
}

const providersSchema = z.pipe(
  z.pipe(z.string(), z.transform(parseJson)),
  z
    .array(providerSchema, 'must be an array; use [] for no provider')
    .check(
      z.refine(
        (providers) => new Set(providers.map(({ domain }) => domain)).size === providers.length,
        'must list each domain once',
      ),
    ),
);

export type OidcProvider = z.infer<typeof providerSchema>;

/** A subdomain is a different domain. */
export function isAddressInDomain(email: string, domain: string): boolean {
  return email.endsWith(`@${domain}`);
}

export function findProvider(email: string): OidcProvider | undefined {
  return readSetting(oidcProviders, providersSchema).find(({ domain }) => isAddressInDomain(email, domain));
}
