interface OpenRow {
  sessionId: string;
  settle(): Promise<boolean>;
}

const rows = new Set<OpenRow>();

/** Has `settleEntries` consult a row, until the returned function is called. */
export function watchRow(row: OpenRow): () => void {
  rows.add(row);

  return () => void rows.delete(row);
}

/**
 * Call before Finish or Save: waits for typed values to be stored. False,
 * having pointed the user at it, if a field holds text that was refused.
 */
export async function settleEntries(sessionId: string): Promise<boolean> {
  for (const row of [...rows]) {
    if (row.sessionId === sessionId && !(await row.settle())) {
      return false;
    }
  }

  return true;
}
