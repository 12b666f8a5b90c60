import { MAX_MEMBER_COUNT } from '@/domain/members/member';

const MAX_ROSTER_MEGABYTES = 10;
const MAX_ROSTER_BYTE_COUNT = MAX_ROSTER_MEGABYTES * 1024 * 1024;

export const FILE_MESSAGES = {
  notUtf8Csv:
    'We can’t read this file. Open it in Excel, Numbers or Google Sheets, save it as “CSV UTF-8” and try again.',
  noAddresses: 'We found no e-mail addresses. Each person needs one, in a CSV file or a pasted list.',
  tooLarge: `You can import up to ${MAX_ROSTER_MEGABYTES} MB at once. Remove the columns you don’t need and try again.`,
  tooManyRows: `You can import up to ${MAX_MEMBER_COUNT.toLocaleString('en-GB')} rows at once.`,
};

/** A file that cannot be imported at all. `message` tells the admin what to do. */
export class RosterFileError extends Error {
  override readonly name = 'RosterFileError';
}

export function requireRosterSize(byteCount: number): void {
  if (byteCount > MAX_ROSTER_BYTE_COUNT) throw new RosterFileError(FILE_MESSAGES.tooLarge);
}

export function decodeRoster(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (error) {
    throw new RosterFileError(FILE_MESSAGES.notUtf8Csv, { cause: error });
  }
}
