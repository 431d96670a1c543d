import type { Library } from "../../models";

/** Each part of the library is one stored value. */
export type Part = keyof Library;

/** In the order they are written. Sessions are last: they are too large to copy to the undo log. */
export const PARTS: readonly Part[] = ["settings", "drafts", "profiles", "sweatTests", "sessions"];

export const KEY_PREFIX = "saltmark.";
export const keyOf = (name: Part | "undo") => `${KEY_PREFIX}${name}`;

/**
 * Android writes a value of over 2 MiB and then can't read it back. All of these, with the
 * undo log, also fit in Android's 6 MB and in a browser's 5 million characters.
 */
export const MAX_BYTES: Record<Part, number> = {
  settings: 10_000,
  drafts: 100_000,
  profiles: 100_000,
  sweatTests: 600_000,
  sessions: 2_000_000,
};

export const byteLength = (text: string) => new TextEncoder().encode(text).length;

/** The part of AsyncStorage that Saltmark uses. Only a write to a single key is atomic. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}
