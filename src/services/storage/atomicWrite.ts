import { anyText, listOf, objectOf, orNull } from "../../utils/schema";
import { unwrap } from "./decode";
import { wrap } from "./encode";
import { keyOf, type KeyValueStore } from "./keys";

interface Write<Text = string> {
  key: string;
  text: Text;
}

interface UndoLog {
  /** The write took place if, and only if, this key's value carries `writeId`. */
  lastKey: string;
  writeId: string;
  previous: Write<string | null>[];
}

const UNDO_KEY = keyOf("undo");

const undoLogSchema = objectOf<UndoLog>({
  lastKey: anyText,
  writeId: anyText,
  previous: listOf(objectOf<Write<string | null>>({ key: anyText, text: orNull(anyText) })),
});

/** Takes back a write to several keys that stopped part of the way. */
export async function undoUnfinishedWrite(storage: KeyValueStore): Promise<void> {
  const logText = await storage.getItem(UNDO_KEY);
  if (logText === null) return;
  const { lastKey, writeId, previous } = undoLogSchema(unwrap(logText));
  const finished = (await storage.getItem(lastKey))?.includes(`"writeId":"${writeId}"`);
  if (!finished) {
    for (const { key, text } of previous.reverse()) {
      await (text === null ? storage.removeItem(key) : storage.setItem(key, text));
    }
  }
  await storage.removeItem(UNDO_KEY);
}

/** Writes all of the values or none. Each text must carry `writeId`. */
export async function writeAtomically(
  storage: KeyValueStore,
  writes: (Write & { previousText: string | null })[],
  writeId: string,
): Promise<void> {
  const last = writes.at(-1);
  if (!last) return;
  if (writes.length === 1) return storage.setItem(last.key, last.text);

  const previous = writes
    .slice(0, -1)
    .map(({ key, previousText }) => ({ key, text: previousText }));
  const log: UndoLog = { lastKey: last.key, writeId, previous };
  try {
    await storage.setItem(UNDO_KEY, wrap(log));
    for (const { key, text } of writes) await storage.setItem(key, text);
  } finally {
    // Should this fail too, the log stays and is dealt with before anything is next read.
    await undoUnfinishedWrite(storage).catch(() => {});
  }
}
