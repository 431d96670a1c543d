import { createFakeStorage, failing } from "../../../../test/fakes/fakeStorage";
import {
  aProfile,
  aSession,
  aSweatTest,
  aWorkout,
  resultFor,
  storedValues,
} from "../../../../test/fixtures/records";
import { NewerVersionError } from "../../errors";
import {
  deleteRecord,
  saveNote,
  saveProfile,
  saveSession,
  saveSweatTest,
} from "../../records/changes";
import { createRepository } from "../repository";

const aPlan = (id) => ({ id, profileId: "alex", workout: aWorkout(), result: resultFor() });
const ids = (records) => records.map((record) => record.id);
const tombstone = (id) => ({ id, updatedAt: expect.any(String), deletedAt: expect.any(String) });

function deviceWith(data, raw = {}) {
  const storage = createFakeStorage({ ...storedValues(data), ...raw });
  return { storage, repository: createRepository(storage) };
}

test("quick saves don't overwrite each other, and one plan saves once", async () => {
  const { storage, repository } = deviceWith();
  await Promise.all(["a", "b", "a", "c"].map((id) => repository.update(saveSession(aPlan(id)))));
  expect(ids(storage.data("sessions"))).toEqual(["a", "b", "c"]);
  expect(JSON.parse(storage.values["saltmark.sessions"]).version).toBe(1);
});

test("a save builds on what another tab has stored since", async () => {
  const { storage, repository } = deviceWith();
  await repository.load();
  await createRepository(storage).update(saveSession(aPlan("theirs")));
  await repository.update(saveSession(aPlan("ours")));
  expect(ids(storage.data("sessions"))).toEqual(["theirs", "ours"]);
});

test("a failed read is not taken for empty, and a retry works", async () => {
  const { storage, repository } = deviceWith({ sessions: [aSession()] });
  storage.beforeRead = failing("sessions");
  await expect(repository.load()).rejects.toThrow();
  await expect(repository.update(saveSession(aPlan("new")))).rejects.toThrow();
  storage.beforeRead = () => {};
  expect((await repository.load()).library.sessions).toEqual([aSession()]);
});

test.each([
  ["", Error],
  ['{"version":1,"data":[{"id"', Error],
  ["null", Error],
  ['{"version":1,"data":{}}', Error],
  ['{"version":2,"data":[]}', NewerVersionError],
])("the stored value %j is refused and left untouched", async (text, errorType) => {
  const { storage, repository } = deviceWith({}, { "saltmark.sessions": text });
  const before = { ...storage.values };
  await expect(repository.update(saveSession(aPlan("new")))).rejects.toThrow(errorType);
  expect(storage.values).toEqual(before);
  expect(await repository.salvage()).toMatchObject({
    library: { profiles: [aProfile()] },
    damaged: { sessions: [text] },
  });
});

test("a damaged record costs only itself, and outlives later saves", async () => {
  const broken = aSession({ id: "b", result: null });
  const { storage, repository } = deviceWith({
    sessions: [aSession({ id: "a" }), broken, aSession({ id: "c" })],
  });
  const { library, damaged } = await repository.update(saveNote("a", "Windy"));
  expect(ids(library.sessions)).toEqual(["a", "c"]);
  expect(damaged.sessions).toEqual([broken]);
  expect(storage.data("sessions")).toContainEqual(broken);
});

test("a damaged setting costs only itself", async () => {
  const { repository } = deviceWith({ settings: { theme: "sepia", units: "imperial" } });
  expect((await repository.load()).library.settings).toMatchObject({
    theme: "system",
    units: "imperial",
  });
});

test("deleting a profile leaves only tombstones of it, and spares the others", async () => {
  const other = aSession({ id: "other", profileId: "bo" });
  const { storage, repository } = deviceWith({
    profiles: [aProfile(), aProfile({ id: "bo" })],
    sessions: [aSession(), other],
    sweatTests: [aSweatTest()],
  });
  await repository.update(deleteRecord("profiles", "alex"));
  expect(storage.data("profiles")).toEqual([tombstone("alex"), aProfile({ id: "bo" })]);
  expect(storage.data("sessions")).toEqual([tombstone("session-1"), other]);
  expect(storage.data("sweatTests")).toEqual([tombstone("test-1")]);
  await expect(repository.update(saveSession(aPlan("late")))).rejects.toThrow(
    "this profile has been deleted",
  );
});

test("deleting the active test clears it, and no change to a test or profile alters a session", async () => {
  const session = aSession({ sweatTest: {} });
  const { storage, repository } = deviceWith({ sessions: [session] });
  await repository.update(saveSweatTest(aSweatTest({ postKg: 68.5 }), true));
  await repository.update(saveProfile("alex", { massKg: 90 }, "metric"));
  expect(storage.data("profiles")).toMatchObject([{ massKg: 90, activeSweatTestId: "test-1" }]);
  await repository.update(deleteRecord("sweatTests", "test-1"));
  expect(storage.data("profiles")).toMatchObject([{ activeSweatTestId: null }]);
  expect(storage.data("sessions")).toEqual([session]);
});

test("an edit is stamped after the version it replaces, even on a slow clock", async () => {
  const { storage, repository } = deviceWith({
    sessions: [aSession({ updatedAt: "2099-01-01T00:00:00.000Z" })],
  });
  await repository.update(saveNote("session-1", "Later"));
  expect(storage.data("sessions")[0].updatedAt).toBe("2099-01-01T00:00:00.001Z");
});

test("erasing removes every Saltmark key and no other", async () => {
  const { storage, repository } = deviceWith({}, { "saltmark.unknown": "x", other: "y" });
  await repository.erase();
  expect(storage.values).toEqual({ other: "y" });
});
