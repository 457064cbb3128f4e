import type { FakeServices } from './fakes/createFakeServices';

/** Returns the names of the events sent so far, oldest first. */
export function listEventNames({ analyticsTransport }: FakeServices) {
  return analyticsTransport.events.map(({ name }) => name);
}
