import type { FakeServices } from '../../test/fakes/createFakeServices';

export function WatchSimulator(_props: { services: FakeServices }): null {
  return null;
}
