import { monthsInYear } from 'date-fns/constants';

import type { DiaryEntryResponse, DogResponse, Vaccine } from '@/network/generated';

import type { LocalRecord } from './recordWrites';
import { addCalendarMonths, countCalendarDays, toLocalCalendarDate } from './venueTime';

export type DiaryEntry = LocalRecord<DiaryEntryResponse>;
export type DiaryDog = Pick<DogResponse, 'id' | 'name' | 'birthDate'>;

export const VACCINE_INTERVAL_MONTHS: Record<Vaccine, number> = {
  dhppl: 12,
  corona: 12,
  kennel_cough: 12,
  influenza: 12,
  rabies: 12,
  heartworm: 1,
};

const MAX_UPCOMING_DDAY_COUNT = 2;
const MAX_UPCOMING_DUE_COUNT = 3;
const DUE_SOON_DAY_COUNT = 30;

/** A D-day, a birthday or a due date, as of one day. */
export interface DiaryEvent {
  key: string;
  kind: 'birthday' | 'dday' | 'due';
  dog: DiaryDog;
  /** Absent for a birthday. */
  entry?: DiaryEntry;
  date: string;
  /** Days until `date`; negative once it has passed. */
  remainingDayCount: number;
  /** Which anniversary `date` is; 0 for the original date. */
  yearCount: number;
}

/** Latest date first; of one date, the latest created first. */
export function sortEntries<Entry extends DiaryEntry>(entries: readonly Entry[]): Entry[] {
  return [...entries].sort((first, second) => {
    if (first.date === second.date) return second.sequenceNumber - first.sequenceNumber;
    return first.date < second.date ? 1 : -1;
  });
}

export function suggestDueDate(vaccine: Vaccine, date: string): string {
  return addCalendarMonths(date, VACCINE_INTERVAL_MONTHS[vaccine]);
}

export function formatCountdown(remainingDayCount: number): string {
  if (remainingDayCount === 0) return 'D-Day';
  return remainingDayCount > 0 ? `D-${remainingDayCount}` : `D+${-remainingDayCount}`;
}

/** The first anniversary on or after `today`. 29 February falls on the 28th in other years. */
export function findNextAnniversary(date: string, today: string) {
  const getYear = (value: string) => toLocalCalendarDate(value).getFullYear();
  const addYears = (count: number) => addCalendarMonths(date, count * monthsInYear);
  const elapsedYearCount = Math.max(0, getYear(today) - getYear(date));
  const yearCount = addYears(elapsedYearCount) < today ? elapsedYearCount + 1 : elapsedYearCount;
  return { date: addYears(yearCount), yearCount };
}

function buildEvent(event: Omit<DiaryEvent, 'key' | 'remainingDayCount'>, today: string) {
  const key = event.entry?.id ?? event.dog.id;
  return { ...event, key, remainingDayCount: countCalendarDays(today, event.date) };
}

function compareByDate(first: DiaryEvent, second: DiaryEvent): number {
  return first.remainingDayCount - second.remainingDayCount;
}

/** The birthday and the D-days: the upcoming ones nearest first, then the past ones. */
export function listDdayEvents(dog: DiaryDog, entries: readonly DiaryEntry[], today: string) {
  const events: DiaryEvent[] = entries
    .filter((entry) => entry.dogId === dog.id && entry.type === 'dday')
    .map((entry) => {
      const occurrence = entry.repeatsYearly
        ? findNextAnniversary(entry.date, today)
        : { date: entry.date, yearCount: 0 };
      return buildEvent({ kind: 'dday', dog, entry, ...occurrence }, today);
    });
  if (dog.birthDate) {
    const occurrence = findNextAnniversary(dog.birthDate, today);
    events.push(buildEvent({ kind: 'birthday', dog, ...occurrence }, today));
  }
  events.sort(compareByDate);
  return [
    ...events.filter((event) => event.remainingDayCount >= 0),
    ...events.filter((event) => event.remainingDayCount < 0).reverse(),
  ];
}

function getSeriesKey({ type, vaccine, title }: DiaryEntry): string {
  return `${type} ${vaccine ?? title.toLowerCase()}`;
}

/** The due date of the latest record of each vaccine, and upcoming vet visits, earliest first. */
export function listDueEvents(dog: DiaryDog, entries: readonly DiaryEntry[], today: string) {
  const oldestFirstEntries = sortEntries(entries.filter(({ dogId }) => dogId === dog.id)).reverse();
  const latestBySeries = new Map(oldestFirstEntries.map((entry) => [getSeriesKey(entry), entry]));
  return [...latestBySeries.values()]
    .flatMap((entry): DiaryEvent[] => {
      const date = entry.nextDueDate;
      return date ? [buildEvent({ kind: 'due', dog, entry, date, yearCount: 0 }, today)] : [];
    })
    .filter((event) => event.entry?.type === 'vaccine' || event.remainingDayCount >= 0)
    .sort(compareByDate);
}

/** For Home: the nearest D-days, and vaccinations that are overdue or due soon. */
export function listUpcomingEvents(
  dogs: readonly DiaryDog[],
  entries: readonly DiaryEntry[],
  today: string,
): DiaryEvent[] {
  const ddayEvents = dogs
    .flatMap((dog) => listDdayEvents(dog, entries, today))
    .filter((event) => event.remainingDayCount >= 0)
    .sort(compareByDate)
    .slice(0, MAX_UPCOMING_DDAY_COUNT);
  const dueEvents = dogs
    .flatMap((dog) => listDueEvents(dog, entries, today))
    .filter((event) => event.entry?.type === 'vaccine')
    .filter((event) => event.remainingDayCount <= DUE_SOON_DAY_COUNT)
    .sort(compareByDate)
    .slice(0, MAX_UPCOMING_DUE_COUNT);
  return [...ddayEvents, ...dueEvents].sort(compareByDate);
}
