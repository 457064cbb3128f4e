import type { FakeLifecycle } from '../../test/fakes/fakeLifecycle';

/** Runs `change` between a background and a foreground event, on which the app rereads its state. */
export function applyInBackground(lifecycle: FakeLifecycle, change: () => void): void {
  lifecycle.setState('background');
  change();
  lifecycle.setState('active');
}
