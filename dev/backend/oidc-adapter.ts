import type { Adapter, AdapterPayload } from 'oidc-provider';

/** Stores one of oidc-provider's models in memory. The provider checks the expiry itself. */
export function createMemoryAdapter(): Adapter {
  const payloads = new Map<string, AdapterPayload>();

  return {
    upsert: async (id, payload) => void payloads.set(id, payload),
    find: async (id) => payloads.get(id),
    findByUid: async (uid) => [...payloads.values()].find((payload) => payload.uid === uid),
    findByUserCode: async (userCode) =>
      [...payloads.values()].find((payload) => payload.userCode === userCode),
    consume: async (id) =>
      void payloads.set(id, { ...payloads.get(id), consumed: Math.floor(Date.now() / 1000) }),
    destroy: async (id) => void payloads.delete(id),
    async revokeByGrantId(grantId) {
      for (const [id, payload] of payloads) {
        if (payload.grantId === grantId) payloads.delete(id);
      }
    },
  };
}
