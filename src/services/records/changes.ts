import { sweatTestRate } from "../../engine";
import type {
  Collection,
  Collections,
  Library,
  Plan,
  ProfileFields,
  RecordOf,
  Settings,
  Stamped,
  SweatTestDraft,
  SweatTestFields,
  Timestamp,
  Tombstone,
  Units,
} from "../../models";
import { now, stampAfter } from "../clock";
import { UserError } from "../errors";
import { findLive } from "./queries";
import { RECORD_SCHEMAS } from "./recordSchemas";
import { tombstoneOf } from "./tidy";

/** An edit, worked out from what is stored at the moment it is written. */
export type Change = (library: Library) => Partial<Library>;

function replace<T extends Stamped>(
  records: readonly T[],
  id: string,
  stamped: (at: Timestamp) => T,
) {
  const previous = records.find((record) => record.id === id);
  const next = stamped(stampAfter(previous?.updatedAt));
  return previous
    ? records.map((record) => (record === previous ? next : record))
    : [...records, next];
}

/** The record goes through its schema, so nothing is ever saved that couldn't be loaded. */
const put = <C extends Collection>(
  library: Collections,
  collection: C,
  record: Omit<RecordOf[C], "updatedAt"> & { id: string },
) =>
  replace<RecordOf[C] | Tombstone>(library[collection], record.id, (updatedAt) =>
    RECORD_SCHEMAS[collection]({ ...record, updatedAt }),
  );

function stillThere<T extends Stamped>(records: readonly T[], id: string, noun: string) {
  const record = findLive(records, id);
  if (!record) throw new UserError(`Not saved: this ${noun} has been deleted.`);
  return record;
}

export const changeSettings =
  (patch: Partial<Settings>): Change =>
  ({ settings }) => ({ settings: { ...settings, ...patch } });

export const deleteRecord =
  (collection: Collection, id: string): Change =>
  (library) => ({
    [collection]: replace<Stamped>(library[collection], id, (at) => tombstoneOf(id, at)),
  });

/** A new profile becomes the active one. */
export const saveProfile =
  (id: string, fields: ProfileFields, units: Units): Change =>
  (library) => {
    const existing = findLive(library.profiles, id);
    const profile = { id, activeSweatTestId: null, createdAt: now(), ...existing, ...fields };
    return {
      profiles: put(library, "profiles", profile),
      settings: { ...library.settings, units, ...(!existing && { activeProfileId: id }) },
    };
  };

export const saveSession =
  ({ id, profileId, workout, result }: Omit<Plan, "outlook">): Change =>
  (library) => {
    if (findLive(library.sessions, id)) return {};
    stillThere(library.profiles, profileId, "profile");
    const session = { id, profileId, createdAt: now(), ...workout, result, note: null };
    return { sessions: put(library, "sessions", session) };
  };

export const saveNote =
  (id: string, note: string | null): Change =>
  (library) => ({
    sessions: put(library, "sessions", { ...stillThere(library.sessions, id, "session"), note }),
  });

interface TestRef {
  id: string;
  profileId: string;
}

export const markSweatTest =
  ({ id, profileId }: TestRef, active: boolean): Change =>
  (library) => {
    const profile = stillThere(library.profiles, profileId, "profile");
    if (active === (profile.activeSweatTestId === id)) return {};
    return {
      profiles: put(library, "profiles", { ...profile, activeSweatTestId: active ? id : null }),
    };
  };

export const saveSweatTest =
  (test: TestRef & SweatTestFields, active: boolean): Change =>
  (library) => ({
    ...markSweatTest(test, active)(library),
    sweatTests: put(library, "sweatTests", { ...test, sweatRateLph: sweatTestRate(test) }),
  });

const draftsOfOthers = ({ drafts }: Library, profileId: string) =>
  drafts.filter((draft) => draft.profileId !== profileId);

export const saveDraft =
  (draft: SweatTestDraft): Change =>
  (library) => {
    stillThere(library.profiles, draft.profileId, "profile");
    return { drafts: [...draftsOfOthers(library, draft.profileId), draft] };
  };

export const discardDraft =
  (profileId: string): Change =>
  (library) => ({ drafts: draftsOfOthers(library, profileId) });
