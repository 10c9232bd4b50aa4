import type { Db } from './db/database';
import type { Live } from './realtime/live';
import type { Services } from './services';

/** One unit of work: a request, or one step of a sweep. Feature functions take it first. */
export interface Work {
  db: Db;
  now: string;
  live: Live;
  inTransaction: boolean;
}

/** Work whose statements each stand alone. */
export const withoutTransaction = ({ database, clock, live }: Services): Work => ({
  db: database.db,
  now: clock.now(),
  live,
  inTransaction: false,
});

/** Work that commits whole or not at all. Sockets hear of it only once it has committed. */
export async function transact<T>(services: Services, run: (work: Work) => Promise<T>): Promise<T> {
  const afterCommit: (() => void)[] = [];
  const live: Live = {
    emit: (...event) => afterCommit.push(() => services.live.emit(...event)),
    disconnect: (id) => afterCommit.push(() => services.live.disconnect(id)),
  };
  const result = await services.database.transaction((db) =>
    run({ db, now: services.clock.now(), live, inTransaction: true }),
  );
  for (const effect of afterCommit) effect();
  return result;
}
