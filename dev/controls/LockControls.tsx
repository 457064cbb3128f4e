import type { FakeServices } from '../../test/fakes/createFakeServices';

export function LockControls(_props: { services: FakeServices }): null {
  return null;
}
