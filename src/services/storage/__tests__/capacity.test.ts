import * as fc from "fast-check";
import { createFakeStorage } from "../../../../test/fakes/fakeStorage";
import { anyInput, longId, SEED } from "../../../../test/fixtures/arbitraries";
import { aProfile, aSession, STAMP, storedValues } from "../../../../test/fixtures/records";
import { deleteRecord, saveSession } from "../../records/changes";
import { createRepository } from "../repository";

const LIMIT_BYTES = 2_000_000;
const profileId = longId(0);
const sizeOf = (record) => JSON.stringify(record).length + 1;
const session = (fields) => aSession({ id: longId(1), profileId, ...fields });
const copies = (record, count) =>
  Array.from({ length: count }, (_, n) => ({ ...record, id: longId(n + 1) }));
const save = (number) =>
  saveSession({ ...session(), id: longId(number), workout: { ...session(), id: longId(number) } });

function deviceWith(sessions) {
  const storage = createFakeStorage(
    storedValues({ profiles: [aProfile({ id: profileId })], sessions }),
  );
  return { storage, repository: createRepository(storage) };
}

const fullOf = (record) =>
  deviceWith(copies(record, Math.floor((LIMIT_BYTES - 100) / sizeOf(record))));

/** Unround figures, as imperial entries leave them, and fetched weather take the most room. */
const [largest] = fc
  .sample(anyInput, { seed: SEED, numRuns: 20_000 })
  .map(({ profile, workout, sweatTest }) =>
    session({
      profile: { ...profile, massKg: 30 + profile.massKg / 1.1787 },
      workout: {
        ...workout,
        tempC: workout.tempC / 1.0009,
        weatherSource: "fetched",
        weatherFetchedAt: STAMP,
      },
      sweatTest,
    }),
  )
  .sort((a, b) => sizeOf(b) - sizeOf(a));

test.each([
  ["of the largest kind", largest],
  [
    "with full-length notes",
    session({
      profile: { massKg: 61.4, sex: "female" },
      workout: { tempC: 24, humidityPct: 60 },
      note: "n".repeat(200),
    }),
  ],
])("2,000 sessions %s fit", async (_, record) => {
  const { storage, repository } = deviceWith([]);
  await repository.update(() => ({ sessions: copies(record, 2000) }));
  expect((await createRepository(storage).load()).library.sessions).toHaveLength(2000);
});

test("at the limit a save is refused with what to do, and deleting makes room", async () => {
  const { storage, repository } = fullOf(session());
  const before = { ...storage.values };
  await expect(repository.update(save(90_000))).rejects.toThrow(
    /storage is full.*delete old sessions/,
  );
  expect(storage.values).toEqual(before);

  await repository.update(deleteRecord("sessions", longId(1)));
  await repository.update(deleteRecord("sessions", longId(2)));
  await repository.update(save(90_000));
  expect(storage.data("sessions").at(-1).id).toBe(longId(90_000));
});

test("the limit counts bytes, so a value that Android couldn't read is never written", async () => {
  const { storage, repository } = deviceWith([]);
  const sessions = copies(session({ note: "汗".repeat(200) }), 1900);
  expect(JSON.stringify(sessions).length).toBeLessThan(LIMIT_BYTES);
  await expect(repository.update(() => ({ sessions }))).rejects.toThrow("storage is full");
  expect(storage.data("sessions")).toEqual([]);
});

test("old tombstones give way to new sessions", async () => {
  const { storage, repository } = fullOf({ id: longId(1), updatedAt: STAMP, deletedAt: STAMP });
  await repository.update(save(90_000));
  expect(storage.data("sessions").at(-1).id).toBe(longId(90_000));
  expect(storage.values["saltmark.sessions"].length).toBeLessThanOrEqual(LIMIT_BYTES);
});
