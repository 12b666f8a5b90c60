import type { ReasonCode } from './reason-messages';

/** A request that a business rule forbids. Unlike other errors, repeating the request does not help. */
export class RefusalError extends Error {
  override readonly name = 'RefusalError';
  readonly reasonCode: ReasonCode;

  constructor(reasonCode: ReasonCode, message: string) {
    super(message);
    this.reasonCode = reasonCode;
  }
}
