export interface RecordWrite<Item> {
  action: 'create' | 'update' | 'delete';
  record: Item;
}

/** `isPending` marks a record with a queued write that the server has not acknowledged. */
export type LocalRecord<Item> = Item & { isPending?: boolean };

/** Applying a write twice gives the same result, so `records` may already contain it. */
export function applyRecordWrite<Item extends { id: string }>(
  records: readonly Item[],
  { action, record }: RecordWrite<Item>,
): Item[] {
  const otherRecords = records.filter(({ id }) => id !== record.id);
  return action === 'delete' ? otherRecords : [record, ...otherRecords];
}

export function applyPendingWrites<Item extends { id: string }>(
  records: readonly Item[],
  writes: readonly RecordWrite<Item>[],
): LocalRecord<Item>[] {
  return writes.reduce<LocalRecord<Item>[]>(
    (result, { action, record }) =>
      applyRecordWrite(result, { action, record: { ...record, isPending: true } }),
    [...records],
  );
}
