import type { PermissionGuarded } from '../../src/services/permission';

export interface FakePermissionState<Status> {
  permissionStatus: Status;
  /** What the user answers when the system's prompt appears. */
  promptAnswer: Status;
}

/** Like the system, prompts only while the status is "undetermined". */
export function createFakePermission<Status>(
  state: FakePermissionState<Status>,
): PermissionGuarded<Status> {
  return {
    getPermissionStatus: async () => state.permissionStatus,
    async requestPermission() {
      if (state.permissionStatus === 'undetermined') state.permissionStatus = state.promptAnswer;
      return state.permissionStatus;
    },
  };
}
