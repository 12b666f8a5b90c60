import type * as z from 'zod/mini';

/** The deployed function that serves a contract. */
export type CallableService = 'signIn' | 'interactive' | 'longRunning';

/**
 * The name and schemas of one callable function, shared by the server and the app.
 * The callable protocol encodes `undefined` as `null`, so an omissible field is `nullish`.
 */
export interface CallableContract<
  InputSchema extends z.ZodMiniType = z.ZodMiniType,
  OutputSchema extends z.ZodMiniType = z.ZodMiniType,
> {
  name: string;
  service: CallableService;
  input: InputSchema;
  output: OutputSchema;
  /** How long the app waits, when the default is too short. The service sets the server's timeout. */
  timeoutSeconds?: number;
  /** The app repeats a call whose response was lost, so that it reports no failure for what succeeded. */
  retriesOnce?: boolean;
}

export function defineContract<InputSchema extends z.ZodMiniType, OutputSchema extends z.ZodMiniType>(
  contract: Omit<CallableContract<InputSchema, OutputSchema>, 'service'> & { service?: CallableService },
): CallableContract<InputSchema, OutputSchema> {
  return { service: 'interactive', ...contract };
}

/** The contract's URL, relative to the base URL of the functions. */
export function getCallablePath({ service, name }: CallableContract): string {
  return `${service}/${name}`;
}
