/** The version of everything stored, exported or synced. */
export const FORMAT_VERSION = 1;

/** An instant in UTC, as `toISOString` writes it, so text order is time order. */
export type Timestamp = string;

/** YYYY-MM-DD: the same day in every time zone. */
export type CalendarDay = string;

export interface Stamped {
  id: string;
  updatedAt: Timestamp;
}

/** All that is left of a deleted record, so that the delete can reach other devices. */
export interface Tombstone extends Stamped {
  deletedAt: Timestamp;
}

export const isTombstone = (record: Stamped): record is Tombstone => "deletedAt" in record;

export const isLive = <T extends Stamped>(record: T): record is Exclude<T, Tombstone> =>
  !isTombstone(record);
