import { upsertUserResource } from '../../src/db/resources';
import type { RecordedTime } from '../../src/domain/recordedTime';
import type { Database } from '../../src/services/database';

export function insertSampleResources(database: Database, now: RecordedTime): void {
  upsertUserResource(database, {
    id: '5f0c1c1e-8a52-4c0b-9d3e-2b7a6e41d001',
    title: 'My therapist',
    type: 'phone',
    // 555-0100 to 555-0199 are reserved for fiction.
    value: '(202) 555-0142',
    note: 'Weekdays until 6',
    createdAt: now.createdAt,
  });
}
