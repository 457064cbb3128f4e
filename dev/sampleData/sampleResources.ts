import type { RecordedTime } from '../../src/domain/recordedTime';
import type { Database } from '../../src/services/database';

export function insertSampleResources(_database: Database, _now: RecordedTime): void {}
