import { parseArgs } from 'node:util';
import { check } from '@dilasa/core/api';
import { newStaffSchema, staffRoles } from '@dilasa/core/people';
import { systemClock } from './clock';
import { openDatabase } from './db/database';
import { migrate } from './db/migrate';
import { Refused } from './http/refusal';
import { createLog } from './log';
import { addStaff } from './people/staff';
import { environmentSchema, readEnvironment } from './settings';

const { values } = parseArgs({
  options: { name: { type: 'string' }, phone: { type: 'string' }, role: { type: 'string' } },
});
const staff = check(newStaffSchema, values);
if (!staff.ok) {
  for (const [field, problem] of Object.entries(staff.fields)) {
    console.error(`--${field}: ${problem.replaceAll('_', ' ')}`);
  }
  console.error(`Usage: npm run staff:add -- --name N --phone P --role ${staffRoles.join('|')}`);
  process.exit(1);
}

const { DATABASE_URL } = readEnvironment(environmentSchema.pick({ DATABASE_URL: true }));
const log = createLog('error');
await migrate(DATABASE_URL, log);
const database = openDatabase(DATABASE_URL, 1, log);
try {
  const { name, phone } = await database.transaction((db) =>
    addStaff({ db, now: systemClock.now() }, null, staff.value),
  );
  console.log(`Added ${name}, who can now sign in with ${phone}.`);
} catch (error) {
  if (!(error instanceof Refused)) throw error;
  console.error(error.message);
  process.exitCode = 1;
} finally {
  await database.pool.end();
}
