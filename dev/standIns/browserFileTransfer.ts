import type { FakeFileTransfer } from '../../test/fakes/fakeFileTransfer';

export function addBrowserFileTransfer(fake: FakeFileTransfer): FakeFileTransfer {
  return fake;
}
