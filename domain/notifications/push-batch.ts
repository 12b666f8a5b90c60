import * as z from 'zod/mini';

import { timestampSchema } from '@/domain/validation/field-schemas';

const deliverySchema = z.object({ notificationId: z.string(), deviceDocumentId: z.string() });

export const pushBatchSchema = z.object({ deliveries: z.array(deliverySchema), createdAt: timestampSchema });

export type Delivery = z.infer<typeof deliverySchema>;
