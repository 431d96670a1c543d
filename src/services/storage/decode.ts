import { EMPTY_LIBRARY, FORMAT_VERSION, type Collection, type Library } from "../../models";
import { isObject, type Schema } from "../../utils/schema";
import { NewerVersionError } from "../errors";
import { draftSchema, settingsSchema } from "../records/deviceSchemas";
import { recordOrTombstone } from "../records/recordSchemas";
import type { Part } from "./keys";

export interface Decoded<Value> {
  value: Value;
  /** Records that failed their check. They are written back as they were found. */
  damaged: unknown[];
}

function sift<T>(data: unknown, schema: Schema<T>, identify: (record: T) => string): Decoded<T[]> {
  if (!Array.isArray(data)) throw new Error("The stored value holds no list");
  const sound = new Map<string, T>();
  const damaged: unknown[] = [];
  for (const input of data) {
    try {
      const record = schema(input);
      if (sound.has(identify(record))) damaged.push(input);
      else sound.set(identify(record), record);
    } catch {
      damaged.push(input);
    }
  }
  return { value: [...sound.values()], damaged };
}

const collection =
  <C extends Collection>(name: C) =>
  (data: unknown) =>
    sift(data, recordOrTombstone(name), (record) => record.id);

const DECODERS: { [P in Part]: (data: unknown) => Decoded<Library[P]> } = {
  settings: (data) => ({ value: settingsSchema(data), damaged: [] }),
  drafts: (data) => sift(data, draftSchema, (draft) => draft.profileId),
  profiles: collection("profiles"),
  sweatTests: collection("sweatTests"),
  sessions: collection("sessions"),
};

/** The data inside a stored value, once its format version is known to be ours. */
export function unwrap(text: string): unknown {
  const stored: unknown = JSON.parse(text);
  if (!isObject(stored)) throw new Error("The stored value is no record");
  if (Number(stored.version) > FORMAT_VERSION) throw new NewerVersionError();
  if (stored.version !== FORMAT_VERSION) throw new Error("The stored value has no known version");
  return stored.data;
}

/** Throws where the value as a whole can't be read: only a missing key means "empty". */
export const decode = <P extends Part>(part: P, text: string | null): Decoded<Library[P]> =>
  text === null ? { value: EMPTY_LIBRARY[part], damaged: [] } : DECODERS[part](unwrap(text));
