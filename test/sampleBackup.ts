const TIMESTAMP = '2027-01-09T16:00:00.000Z';

/** Returns a version 1 backup with records in every collection. Tests may change the result. */
export function createSampleBackup() {
  return {
    format: 'clearing-backup',
    version: 1,
    createdAt: '2027-01-10T05:15:00.000Z',
    checkIns: [
      {
        id: 'check-in-1',
        createdAt: TIMESTAMP,
        updatedAt: TIMESTAMP,
        timeZoneOffsetMinutes: -480,
        mood: 4,
        triggerIds: ['trigger-1', 'trigger-2'],
        note: 'Coffee at the café, then a “long” walk 🌿',
        energy: 3,
        sleepHours: 7.5,
        steps: 4200,
        latitude: 45.51,
        longitude: -122.67,
        placeName: 'Riverside, Portland',
        source: 'phone',
      },
      {
        id: 'check-in-2',
        createdAt: '2027-01-10T04:00:00.000Z',
        updatedAt: '2027-01-10T04:00:00.000Z',
        timeZoneOffsetMinutes: -480,
        mood: 2,
        triggerIds: [],
        note: '',
        energy: null,
        sleepHours: null,
        steps: null,
        latitude: null,
        longitude: null,
        placeName: null,
        source: 'watch',
      },
    ],
    triggers: [
      { id: 'trigger-1', name: 'Work', createdAt: TIMESTAMP, isArchived: false },
      { id: 'trigger-2', name: 'Café', createdAt: TIMESTAMP, isArchived: true },
    ],
    tasks: [
      { id: 'task-1', title: 'Drink a glass of water', createdAt: TIMESTAMP },
      { id: 'task-2', title: 'Ten minutes outside', createdAt: TIMESTAMP },
    ],
    taskCompletions: [
      { id: 'completion-1', taskId: 'task-1', date: '2027-01-09', completedAt: TIMESTAMP },
    ],
    reminders: [
      { id: 'reminder-1', kind: 'checkin', taskId: null, time: '20:30', weekdays: [1, 3] },
      {
        id: 'reminder-2',
        kind: 'task',
        taskId: 'task-1',
        time: '08:00',
        weekdays: [1, 2, 3, 4, 5, 6, 7],
      },
    ],
    resources: [
      {
        id: 'resource-1',
        title: 'My therapist',
        type: 'phone',
        value: '555-0142',
        note: 'Weekdays until 6',
        createdAt: TIMESTAMP,
      },
    ],
    hiddenResources: [{ id: 'bundled-resource-1' }],
  };
}
