import type { Work } from '../work';
import { auditTrail } from './tables';

type Entry = Omit<typeof auditTrail.$inferSelect, 'id' | 'at'>;

export async function audit({ db, now }: Pick<Work, 'db' | 'now'>, entry: Entry): Promise<void> {
  await db.insert(auditTrail).values({ ...entry, at: now });
}
