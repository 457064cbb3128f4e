import type { PasscodeStore } from '../../src/services/passcodeStore';

export interface FakePasscodeStore extends PasscodeStore {
  state: { hash: string | null };
}

export function createFakePasscodeStore(): FakePasscodeStore {
  const state: FakePasscodeStore['state'] = { hash: null };
  return {
    state,
    readHash: async () => state.hash,
    async writeHash(hash) {
      state.hash = hash;
    },
    async deleteHash() {
      state.hash = null;
    },
  };
}
