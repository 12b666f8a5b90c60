import * as z from 'zod/mini';

import { defineContract } from '@/domain/callables/callable-contract';

export const exportMemberDataContract = defineContract({
  name: 'exportMemberData',
  service: 'longRunning',
  input: z.null(),
  output: z.object({
    formatVersion: z.literal(1),
    exportedAt: z.iso.datetime(),
    organisationName: z.string(),
    /** Resolves the member ids that `records` mention. */
    namesByMemberId: z.record(z.string(), z.string()),
    /** Documents by section, each with its id and with timestamps in ISO 8601. */
    records: z.record(z.string(), z.array(z.record(z.string(), z.unknown()))),
  }),
  timeoutSeconds: 120,
});

export type MemberExport = z.infer<typeof exportMemberDataContract.output>;
