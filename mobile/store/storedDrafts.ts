import { removeKeys, storedKeys, type KeyValueStorage } from './device';

/** One user's unsent chat messages, by group. */
export interface StoredDrafts {
  load<Draft>(groupId: string): Promise<Draft | null>;
  /** Null removes it. Never fails: on a full disk a draft lasts until the app is closed. */
  save(groupId: string, draft: object | null): Promise<void>;
  clearStored(): Promise<void>;
  close(): void;
}

export function storedDrafts(storage: KeyValueStorage, userId: string): StoredDrafts {
  const prefix = `draft:${userId}:`;
  let closed = false;
  return {
    load: async (groupId) => JSON.parse((await storage.getItem(prefix + groupId)) ?? 'null'),
    async save(groupId, draft) {
      if (closed) return;
      const key = prefix + groupId;
      const saving = draft ? storage.setItem(key, JSON.stringify(draft)) : removeKeys(storage, [key]);
      await saving.catch(() => undefined);
    },
    clearStored: async () => removeKeys(storage, await storedKeys(storage, prefix)),
    close: () => void (closed = true),
  };
}
