import type { BulkWrite } from './db/bulk-write';
import type { Db } from './db/database';
import type { Live } from './realtime/live';
import type { Services } from './services';

type Effect = (services: Services) => void | Promise<void>;

/** One unit of work: a request, or one step of a sweep. Feature functions take it first. */
export interface Work {
  db: Db;
  now: string;
  live: Live;
  inTransaction: boolean;
  /** Writes `rows`. `runOptimistically` defers this to its commit, so no query may depend on them. */
  write<Row>(statement: BulkWrite<Row>, rows: readonly Row[]): Promise<void>;
  /** Runs `effect` once the work has committed. Its failure is logged and does not fail the work. */
  runAfterCommit(effect: Effect): void;
}

async function runEffect(services: Services, effect: Effect): Promise<void> {
  try {
    await effect(services);
  } catch (err) {
    services.log.error({ err }, 'A post-commit effect failed');
  }
}

/** Holds back socket events and other effects until `runEffects`. */
export function deferEffects(services: Services) {
  const socketEffects: Effect[] = [];
  const otherEffects: Effect[] = [];
  const live: Live = {
    emit: (...event) => socketEffects.push(() => services.live.emit(...event)),
    disconnect: (id) => socketEffects.push(() => services.live.disconnect(id)),
  };
  const runAfterCommit = (effect: Effect) => otherEffects.push(effect);
  // Socket effects start first, so that a client has an entity before a notification about it.
  const runEffects = () =>
    Promise.all([...socketEffects, ...otherEffects].map((effect) => runEffect(services, effect)));
  return { live, runAfterCommit, runEffects };
}

const createWork = (services: Services, db: Db): Work => ({
  db,
  now: services.clock.now(),
  live: services.live,
  inTransaction: false,
  write: (statement, rows) => statement.execute(db, rows),
  runAfterCommit: (effect) => void runEffect(services, effect),
});

/** Work whose statements each stand alone. */
export const withoutTransaction = (services: Services) =>
  createWork(services, services.database.db);

/** Work that commits whole or not at all. Sockets hear of it only once it has committed. */
export async function transact<T>(services: Services, run: (work: Work) => Promise<T>): Promise<T> {
  const { live, runAfterCommit, runEffects } = deferEffects(services);
  const result = await services.database.transaction((db) =>
    run({ ...createWork(services, db), inTransaction: true, live, runAfterCommit }),
  );
  await runEffects();
  return result;
}
