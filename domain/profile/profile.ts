import * as z from 'zod/mini';

import { jobTitleSchema, memberNameSchema } from '@/domain/members/member';

export const profileInputSchema = z.object({ name: memberNameSchema, jobTitle: jobTitleSchema });

export type ProfileInput = z.infer<typeof profileInputSchema>;
