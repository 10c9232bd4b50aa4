import pg from 'pg';

/** The row of a statement that always gives one. */
export function only<Row>([row]: readonly Row[]): Row {
  if (row === undefined) throw new Error('Expected a row');
  return row;
}

export function groupBy<Row, Key>(rows: readonly Row[], keyOf: (row: Row) => Key) {
  const groups = new Map<Key, [Row, ...Row[]]>();
  for (const row of rows) {
    const group = groups.get(keyOf(row));
    if (group) group.push(row);
    else groups.set(keyOf(row), [row]);
  }
  return groups;
}

export function getViolatedConstraint(error: unknown): string | undefined {
  const cause = error instanceof Error && error.cause;
  return cause instanceof pg.DatabaseError ? cause.constraint : undefined;
}

/** A `catch` handler that turns one broken constraint into an error of the caller's choosing. */
export const onViolating = (constraint: string, refusal: () => Error) => (error: unknown) => {
  throw getViolatedConstraint(error) === constraint ? refusal() : error;
};
