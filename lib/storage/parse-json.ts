import type * as z from 'zod/mini';

/** Returns undefined when `json` is malformed or does not match `schema`, so one bad entry affects no other. */
export function parseJson<Value>(json: string, schema: z.ZodMiniType<Value>): Value | undefined {
  try {
    return schema.safeParse(JSON.parse(json)).data;
  } catch (error) {
    if (error instanceof SyntaxError) return undefined;
    throw error;
  }
}
