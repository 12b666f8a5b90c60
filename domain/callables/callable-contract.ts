import type * as z from 'zod/mini';

/**
 * The name and schemas of one callable function, shared by the server and the app.
 * The callable protocol encodes `undefined` as `null`, so an omissible field is `nullish`.
 */
export interface CallableContract<
  InputSchema extends z.ZodMiniType = z.ZodMiniType,
  OutputSchema extends z.ZodMiniType = z.ZodMiniType,
> {
  name: string;
  input: InputSchema;
  output: OutputSchema;
  /** Overrides the default timeout on both sides, for bulk work. */
  timeoutSeconds?: number;
}

export function defineContract<InputSchema extends z.ZodMiniType, OutputSchema extends z.ZodMiniType>(
  contract: CallableContract<InputSchema, OutputSchema>,
): CallableContract<InputSchema, OutputSchema> {
  return contract;
}
