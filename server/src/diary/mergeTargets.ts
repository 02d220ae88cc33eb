import type { DatabaseTransaction } from '../db/database';
import type { RecordMerge } from '../transfers/recordMerge';

export async function mergeTargets(_db: DatabaseTransaction, _merge: RecordMerge): Promise<void> {}
