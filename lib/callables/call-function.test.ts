import { httpsCallable } from 'firebase/functions';

import { deleteRecognitionContract } from '@/domain/recognition/recognition';

import { callFunction } from './call-function';

jest.mock('firebase/functions', () => ({ httpsCallable: jest.fn() }));

it.each([
  ['not_found', 'not_found'],
  ['goal_archived', 'unknown_reason'],
  ['constructor', 'unknown_reason'],
])('turns the reasonCode %s into the refusal %s', async (reasonCode, expectedCode) => {
  httpsCallable.mockReturnValue(() => Promise.reject({ message: 'refused', details: { reasonCode } }));

  await expect(callFunction({}, deleteRecognitionContract, { recognitionId: 'id' })).rejects.toMatchObject({
    name: 'RefusalError',
    reasonCode: expectedCode,
  });
});
