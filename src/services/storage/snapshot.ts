import { EMPTY_LIBRARY, type Library } from "../../models";
import { decode, type Decoded } from "./decode";
import { byteLength, keyOf, MAX_BYTES, PARTS, type KeyValueStore, type Part } from "./keys";

/** What storage held at one moment. */
export interface Snapshot {
  library: Library;
  damaged: Partial<Record<Part, unknown[]>>;
  texts: Partial<Record<Part, string | null>>;
}

export const EMPTY_SNAPSHOT: Snapshot = { library: EMPTY_LIBRARY, damaged: {}, texts: {} };

export interface StoredPart extends Decoded<Library[Part]> {
  part: Part;
  text: string | null;
}

export const withPart = (
  snapshot: Snapshot,
  { part, value, damaged, text }: StoredPart,
): Snapshot => ({
  library: { ...snapshot.library, [part]: value },
  damaged: { ...snapshot.damaged, [part]: damaged },
  texts: { ...snapshot.texts, [part]: text },
});

/** Reads every key, and decodes those that differ from what is already known. */
export async function readSnapshot(storage: KeyValueStore, known: Snapshot): Promise<Snapshot> {
  const stored = await Promise.all(
    PARTS.map(async (part) => ({ part, text: await storage.getItem(keyOf(part)) })),
  );
  return stored
    .filter(({ part, text }) => text !== known.texts[part])
    .map(({ part, text }) => ({ part, text, ...decode(part, text) }))
    .reduce(withPart, known);
}

/** Whatever can still be read. A value that can't be decoded is listed, whole, as damaged. */
export async function salvageSnapshot(storage: KeyValueStore): Promise<Snapshot> {
  let snapshot = EMPTY_SNAPSHOT;
  for (const part of PARTS) {
    let text: string | null = null;
    try {
      text = await storage.getItem(keyOf(part));
      snapshot = withPart(snapshot, { part, text, ...decode(part, text) });
    } catch {
      snapshot = withPart(snapshot, { part, text, value: EMPTY_LIBRARY[part], damaged: [text] });
    }
  }
  return snapshot;
}

export const damagedCountOf = ({ damaged }: Snapshot) => Object.values(damaged).flat().length;

/** The size of everything stored, and how near its limit the fullest part is. */
export function usageOf(texts: Snapshot["texts"]) {
  const sizes = PARTS.map((part) => ({
    bytes: byteLength(texts[part] ?? ""),
    max: MAX_BYTES[part],
  }));
  return {
    bytes: sizes.reduce((sum, { bytes }) => sum + bytes, 0),
    fullShare: Math.max(...sizes.map(({ bytes, max }) => bytes / max)),
  };
}
