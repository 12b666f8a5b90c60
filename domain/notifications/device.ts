import * as z from 'zod/mini';

import { defineContract } from '@/domain/callables/callable-contract';
import { idSchema } from '@/domain/validation/field-schemas';

/**
 * Needs no ID token, so that a device can finish a sign-out that began offline. The id ends in a
 * random `deviceId` that only its owner can read, which proves ownership.
 */
export const removeDeviceContract = defineContract({
  name: 'removeDevice',
  service: 'signIn',
  input: z.object({ deviceDocumentId: idSchema }),
  output: z.null(),
});

export function getDeviceDocumentId(memberId: string, deviceId: string): string {
  return `${memberId}_${deviceId}`;
}
