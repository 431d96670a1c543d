import { FORMAT_VERSION, isTombstone, type Library, type Stamped } from "../../models";
import { UserError } from "../errors";
import { byteLength, MAX_BYTES, type Part } from "./keys";

const HOW_TO_MAKE_ROOM: Record<Part, string> = {
  settings: "Restart Saltmark and try again.",
  drafts: "Finish or discard other athletes’ sweat tests to make room.",
  profiles: "Export your data in Settings, then delete profiles you no longer need.",
  sweatTests: "Export your data in Settings, then delete old sweat tests to make room.",
  sessions: "Export your data in Settings, then delete old sessions to make room.",
};

export const wrap = (data: unknown, writeId?: string) =>
  JSON.stringify({ version: FORMAT_VERSION, writeId, data });

/** Otherwise years of deletes would crowd out the records that people still want. */
function withoutOldestTombstones<T extends Stamped>(records: readonly T[], excessBytes: number) {
  const oldestFirst = records
    .filter(isTombstone)
    .sort((a, b) => Date.parse(a.updatedAt) - Date.parse(b.updatedAt));
  const forgotten = new Set<Stamped>();
  let freedBytes = 0;
  for (const tombstone of oldestFirst) {
    forgotten.add(tombstone);
    freedBytes += byteLength(`${JSON.stringify(tombstone)},`);
    if (freedBytes >= excessBytes) return records.filter((record) => !forgotten.has(record));
  }
  return null;
}

/** The text to store and the value it holds. Throws rather than pass the part's size limit. */
export function encode(part: Part, value: Library[Part], damaged: unknown[], writeId: string) {
  const textOf = (data: unknown) =>
    wrap(Array.isArray(data) ? data.concat(damaged) : data, writeId);
  const text = textOf(value);
  const excessBytes = byteLength(text) - MAX_BYTES[part];
  if (excessBytes <= 0) return { text, value };

  const smaller = Array.isArray(value) && withoutOldestTombstones(value, excessBytes);
  if (!smaller) throw new UserError(`Not saved: storage is full. ${HOW_TO_MAKE_ROOM[part]}`);
  return { text: textOf(smaller), value: smaller };
}
