import type { Timestamp } from "../models";
import { localDay } from "../utils/dates";

export const now = (): Timestamp => new Date().toISOString();

export const today = () => localDay(now());

/** Now, but always later than the version it replaces, so that a slow clock can't lose an edit. */
export const stampAfter = (previous?: Timestamp): Timestamp =>
  new Date(Math.max(Date.now(), previous ? Date.parse(previous) + 1 : 0)).toISOString();
