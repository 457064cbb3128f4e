import type { Database } from '../src/services/database';
import type { Services } from '../src/services/services';

export async function enableTestPasscode(_services: Services, _database: Database): Promise<void> {}
