import type { Transaction } from 'firebase-admin/firestore';

import { RefusalError } from '@/domain/errors/refusal-error';
import { tokenRecordSchema, type TokenRecord } from '@/domain/sign-in/sign-in-documents';

import {
  createSecret,
  createSecretDocument,
  findUnexpiredDocument,
  getSecretReference,
} from './secret-documents';

export async function issueSignInToken(fields: Omit<TokenRecord, 'memberId'>): Promise<string> {
  const signInToken = createSecret();
  await createSecretDocument(getSecretReference('signInTokens', signInToken), { ...fields, memberId: null });
  return signInToken;
}

export async function requireSignInToken(
  transaction: Transaction,
  signInToken: string,
): Promise<TokenRecord> {
  const reference = getSecretReference('signInTokens', signInToken);
  const record = await findUnexpiredDocument(transaction, reference, tokenRecordSchema);
  if (!record) throw new RefusalError('sign_in_expired', 'signInToken is unknown or expired');
  return record;
}

export function bindSignInToken(transaction: Transaction, signInToken: string, memberId: string): void {
  transaction.update(getSecretReference('signInTokens', signInToken), { memberId });
}
