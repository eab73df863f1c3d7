import { toVenueDate } from './venueTime';

export const GALLERY_COLUMN_COUNT = 3;

export type GalleryRow<Item, Log> = { key: string } & (
  | { type: 'day'; date: string; items: Item[]; isComplete: boolean }
  | { type: 'careLog'; careLog: Log }
  | { type: 'tiles'; items: Item[] }
);

/** The loaded part of a list that is sorted newest first. */
interface LoadedList<Item> {
  items: Item[];
  hasMore: boolean;
}

export function splitIntoRows<Item>(items: Item[], columnCount = GALLERY_COLUMN_COUNT): Item[][] {
  return Array.from({ length: Math.ceil(items.length / columnCount) }, (_, index) =>
    items.slice(index * columnCount, (index + 1) * columnCount),
  );
}

/**
 * Merges media and care logs by venue day. Days older than an unloaded page of either list are
 * left out, so that loading a page only ever appends rows.
 */
export function buildGalleryRows<
  Item extends { id: string; createdAt: string },
  Log extends { date: string },
>(media: LoadedList<Item>, careLogs: LoadedList<Log>): GalleryRow<Item, Log>[] {
  const itemsByDate = new Map<string, Item[]>();
  for (const item of media.items) {
    const date = toVenueDate(item.createdAt);
    if (!itemsByDate.has(date)) itemsByDate.set(date, []);
    itemsByDate.get(date)?.push(item);
  }
  const careLogsByDate = new Map(careLogs.items.map((careLog) => [careLog.date, careLog]));
  const mediaBoundary = (media.hasMore && [...itemsByDate.keys()].at(-1)) || '';
  const careLogBoundary = (careLogs.hasMore && careLogs.items.at(-1)?.date) || '';

  return [...new Set([...itemsByDate.keys(), ...careLogsByDate.keys()])]
    .filter((date) => date >= mediaBoundary && date >= careLogBoundary)
    .sort()
    .reverse()
    .flatMap((date) => {
      const items = itemsByDate.get(date) ?? [];
      const careLog = careLogsByDate.get(date);
      const rows: GalleryRow<Item, Log>[] = [
        { type: 'day', key: date, date, items, isComplete: date !== mediaBoundary },
      ];
      if (careLog) rows.push({ type: 'careLog', key: `${date}:careLog`, careLog });
      splitIntoRows(items).forEach((rowItems, index) =>
        rows.push({ type: 'tiles', key: `${date}:${index}`, items: rowItems }),
      );
      return rows;
    });
}
