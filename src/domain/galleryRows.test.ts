import fc from 'fast-check';

import { buildGalleryRows } from './galleryRows';

const NO_LOGS = { items: [], hasMore: false };

function buildItems(...times: string[]) {
  return times.map((createdAt, index) => ({ id: String(index), createdAt }));
}

function listKeys(rows: { key: string }[]): string[] {
  return rows.map(({ key }) => key);
}

test('media is grouped by the day in Seoul', () => {
  const items = buildItems('2027-03-01T15:00:00Z', '2027-03-01T14:59:59Z');

  const rows = buildGalleryRows({ items, hasMore: false }, NO_LOGS);

  expect(listKeys(rows)).toEqual(['2027-03-02', '2027-03-02:0', '2027-03-01', '2027-03-01:0']);
});

test('a care log heads its day, also a day without media', () => {
  const media = { items: buildItems('2027-03-01T03:00:00Z'), hasMore: false };
  const careLogs = { items: [{ date: '2027-03-02' }, { date: '2027-03-01' }], hasMore: false };

  const rows = buildGalleryRows(media, careLogs);

  expect(rows.map(({ type }) => type)).toEqual(['day', 'careLog', 'day', 'careLog', 'tiles']);
});

test('loading further pages only appends rows', () => {
  const toDates = (days: number[]) => days.sort((a, b) => b - a).map((day) => `2027-03-${day}`);
  const dayOfMonth = fc.integer({ min: 10, max: 20 });
  const loadedCount = fc.integer({ min: 1, max: 12 });
  const loadList = <Item>(items: Item[], count: number) => ({
    items: items.slice(0, count),
    hasMore: count < items.length,
  });

  fc.assert(
    fc.property(
      fc.array(dayOfMonth),
      fc.uniqueArray(dayOfMonth),
      loadedCount,
      loadedCount,
      (mediaDays, logDays, mediaCount, logCount) => {
        const items = buildItems(...toDates(mediaDays).map((date) => `${date}T03:00:00Z`));
        const logs = toDates(logDays).map((date) => ({ date }));

        const partialRows = buildGalleryRows(loadList(items, mediaCount), loadList(logs, logCount));
        const allRows = buildGalleryRows(loadList(items, Infinity), loadList(logs, Infinity));

        expect(listKeys(partialRows)).toEqual(listKeys(allRows).slice(0, partialRows.length));
      },
    ),
    { seed: 1 },
  );
});
