import * as fc from "fast-check";
import { createFakeStorage } from "../../../../test/fakes/fakeStorage";
import { createFakeSyncStore } from "../../../../test/fakes/fakeSyncStore";
import { SEED } from "../../../../test/fixtures/arbitraries";
import { aim, anyOperation, modelOf } from "../../../../test/fixtures/operations";
import {
  aProfile,
  aSession,
  aSweatTest,
  STAMP,
  storedValues,
} from "../../../../test/fixtures/records";
import { deleteRecord, saveNote, saveSweatTest } from "../../records/changes";
import { createRepository } from "../../storage/repository";
import { createSynchronizer } from "../synchronizer";

const NOW = Date.parse("2027-06-01T00:00:00.000Z");
beforeEach(() => jest.useFakeTimers({ now: NOW }));

function deviceOn(cloud, settings = {}) {
  const storage = createFakeStorage(
    storedValues({ sessions: [aSession()], settings: { syncEnabled: true, ...settings } }),
  );
  const repository = createRepository(storage);
  const update = async (change) => (await repository.update(change)).library;
  const device = {
    storage,
    repository,
    update,
    restart: () => (device.sync = createSynchronizer(cloud, update)),
    records: () =>
      ["profiles", "sweatTests", "sessions"]
        .flatMap(storage.data)
        .sort((a, b) => a.id.localeCompare(b.id)),
  };
  device.restart();
  return device;
}

function twoDevices() {
  const cloud = createFakeSyncStore();
  return { cloud, phone: deviceOn(cloud), tablet: deviceOn(cloud, { units: "imperial" }) };
}

async function syncInTurn(...devices) {
  for (const device of devices) await device.sync();
}

const anyEvent = fc.record({
  on: fc.constantFrom("phone", "tablet"),
  does: fc.oneof(
    { arbitrary: anyOperation, weight: 5 },
    { arbitrary: fc.constant("sync"), weight: 4 },
    fc.constantFrom("restart", "race"),
  ),
  failing: fc.constantFrom(false, false, false, true, "pull", "push", "reply"),
  // Clocks disagree, and often tie.
  clockMs: fc.integer({ min: 0, max: 6 }),
});

test("two devices that edit, delete, go offline and fail at random end up equal", async () => {
  const converges = async (events) => {
    const { cloud, ...devices } = twoDevices();
    const { phone, tablet } = devices;
    const everSaved = new Set();
    for (const [n, { on, does, failing, clockMs }] of events.entries()) {
      const device = devices[on];
      jest.setSystemTime(NOW + clockMs);
      cloud.failing = failing;
      if (does === "restart") device.restart();
      else if (does === "sync") await device.sync().catch(() => {});
      else if (does === "race") await Promise.allSettled([phone.sync(), tablet.sync()]);
      else await device.update((library) => aim(does, modelOf(library), n).change(library));
      for (const { id } of device.records()) everSaved.add(id);
    }
    cloud.failing = false;
    await syncInTurn(phone, tablet, phone, tablet);
    expect(phone.records()).toEqual(tablet.records());
    expect(new Set(phone.records().map(({ id }) => id))).toEqual(everSaved);
  };
  await fc.assert(
    fc.asyncProperty(fc.array(anyEvent, { minLength: 20, maxLength: 50 }), converges),
    { seed: SEED, numRuns: 300 },
  );
});

test("an edit made offline and pushed late still reaches the other device, and settings stay local", async () => {
  const { phone, tablet } = twoDevices();
  await syncInTurn(phone, tablet);
  await phone.update(saveNote("session-1", "Written in the hills"));
  jest.advanceTimersByTime(86_400_000);
  await tablet.update(saveSweatTest(aSweatTest(), false));
  await syncInTurn(tablet, tablet, phone, tablet);
  expect(tablet.storage.data("sessions")).toMatchObject([{ note: "Written in the hills" }]);
  expect([phone, tablet].map(({ storage }) => storage.data("settings").units)).toEqual([
    "metric",
    "imperial",
  ]);
});

test.each([
  ["a later edit wins over a delete", 1, { note: "Edited" }],
  ["a delete wins a tie", 0, { deletedAt: "2027-06-01T00:00:00.000Z" }],
])("%s", async (_, laterMs, expected) => {
  const { phone, tablet } = twoDevices();
  await phone.update(deleteRecord("sessions", "session-1"));
  jest.advanceTimersByTime(laterMs);
  await tablet.update(saveNote("session-1", "Edited"));
  await syncInTurn(tablet, phone, tablet);
  for (const { storage } of [phone, tablet])
    expect(storage.data("sessions")).toMatchObject([expected]);
});

test("a deleted profile takes with it what another device added", async () => {
  const { phone, tablet } = twoDevices();
  await phone.update(deleteRecord("profiles", "alex"));
  jest.advanceTimersByTime(1000);
  await tablet.update(saveSweatTest(aSweatTest(), false));
  await syncInTurn(tablet, phone, tablet);
  expect(tablet.records().map((record) => "deletedAt" in record)).toEqual([true, true, true]);
});

test.each([
  ["out of range", { version: 1, record: aProfile({ id: "bad", massKg: 5 }) }],
  ["from a newer version", { version: 2, record: { id: "new", updatedAt: STAMP } }],
])("a pulled record that is %s fails the round and changes nothing", async (_, entry) => {
  const { cloud, phone } = twoDevices();
  const before = { ...phone.storage.values };
  await cloud.push([
    { collection: "sweatTests", version: 1, record: aSweatTest() },
    { collection: "profiles", ...entry },
  ]);
  await expect(phone.sync()).rejects.toThrow();
  expect(phone.storage.values).toEqual(before);
});

test("a pull that lands after Delete all data brings nothing back", async () => {
  const { phone, tablet } = twoDevices();
  await tablet.sync();
  await Promise.all([phone.sync(), phone.repository.erase()]);
  expect(phone.storage.values).toEqual({});
});
