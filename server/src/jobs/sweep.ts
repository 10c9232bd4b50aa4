import { circleOf, type Circle } from '../access/circle';
import type { Services } from '../services';
import { transact, withoutTransaction, type Work } from '../work';

/** Does what is due by the clock. Running it twice, late or on two servers at once is harmless. */
export type Sweep = (services: Services) => Promise<void>;

/**
 * A sweep that settles each due row in a transaction of its own, with the patient locked. Another
 * server may have got there first, so `settle` must check again that the row is still due.
 */
export const sweepOf =
  <Row extends { patientId: string }>(
    findDue: (work: Work) => Promise<Row[]>,
    settle: (work: Work, circle: Circle, row: Row) => Promise<unknown>,
    { concurrency = 1 } = {},
  ): Sweep =>
  async (services) => {
    const settleRow = (row: Row) =>
      transact(services, async (work) =>
        settle(work, await circleOf(work, row.patientId), row),
      ).catch((err: unknown) => {
        // The row stays due for the next run, and must not hold up other patients meanwhile.
        services.log.error({ err }, 'A sweep could not settle a row');
      });

    const rows = await findDue(withoutTransaction(services));
    for (let index = 0; index < rows.length; index += concurrency) {
      await Promise.all(rows.slice(index, index + concurrency).map(settleRow));
    }
  };
