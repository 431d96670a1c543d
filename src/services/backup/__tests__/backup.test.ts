import { createFakeStorage } from "../../../../test/fakes/fakeStorage";
import frozenExport from "../../../../test/fixtures/version-1/export.json";
import frozenStorage from "../../../../test/fixtures/version-1/storage.json";
import {
  anExport,
  aProfile,
  aSession,
  aSweatTest,
  someSettings,
  storedValues,
} from "../../../../test/fixtures/records";
import { deleteRecord, saveNote } from "../../records/changes";
import { createRepository } from "../../storage/repository";
import { exportFileText } from "../exportFile";
import { importBackup, previewImport } from "../importBackup";
import { readBackup } from "../readBackup";

const textOf = (fields) => JSON.stringify(anExport(fields));
const read = (text) => readBackup({ size: text.length, text: async () => text });

function deviceWith(values = {}) {
  const storage = createFakeStorage(values);
  const repository = createRepository(storage);
  const importText = async (text) =>
    (await repository.update(importBackup(await read(text)))).library;
  return { storage, repository, importText };
}

describe("format version 1, which every later release must open", () => {
  const { profiles, sessions, sweatTests } = frozenExport;

  test("as stored", async () => {
    const { library, damaged } = await deviceWith(frozenStorage).repository.load();
    expect(library).toMatchObject({ profiles, sweatTests, settings: frozenExport.settings });
    expect(library.sessions.filter((session) => !session.deletedAt)).toMatchObject(sessions);
    expect(library.drafts).toMatchObject([
      { step: 3, entries: { preKg: { text: "128,4", units: "imperial" } } },
    ]);
    expect(Object.values(damaged).flat()).toEqual([]);
  });

  test("as exported", async () => {
    expect(await deviceWith().importText(JSON.stringify(frozenExport))).toMatchObject({
      profiles,
      sessions,
      sweatTests,
    });
  });
});

test.each([
  ["re-indented", JSON.stringify(anExport(), null, 4)],
  ["with a byte-order mark", `\uFEFF${textOf()}`],
  ["with CRLF", JSON.stringify(anExport(), null, 2).replaceAll("\n", "\r\n")],
  ["with times in another zone", textOf().replaceAll("08:00:00.000Z", "09:00:00+01:00")],
])("a file %s reads like the original", async (_, text) => {
  const { profiles, sessions, sweatTests, settings } = anExport();
  expect(await read(text)).toEqual({ profiles, sessions, sweatTests, settings });
});

test.each([
  ["is empty", " "],
  ["cut short", textOf().slice(0, -40)],
  ["not a Saltmark export", "date,distance\n2027-01-01,10"],
  ["another app", textOf({ app: "stridelog" })],
  ["newer version", textOf({ version: 2 })],
  ["no known format version", textOf({ version: undefined })],
  ["sessions are missing", textOf({ sessions: undefined })],
  [
    "profile 1 is invalid or out of range: massKg must be a number from 30 to 200",
    textOf({ profiles: [aProfile({ massKg: 25 })] }),
  ],
  ["result.fluidMaxMlh must be", textOf().replace('"fluidMaxMlh":640', '"fluidMaxMlh":2000')],
  [
    "result.hourlyDisplay must be",
    textOf().replace('"hourlyDisplay":"500"', '"hourlyDisplay":"5000"'),
  ],
  ["sweatRateLph must be", textOf({ sweatTests: [aSweatTest({ sweatRateLph: 4 })] })],
  ["whose profile is missing", textOf({ sessions: [aSession({ profileId: "nobody" })] })],
  ["the limit is 20 MB", textOf().padEnd(21_000_000)],
])("a refusal says %j and changes nothing", async (cause, text) => {
  const { storage, importText } = deviceWith(storedValues());
  await expect(importText(text)).rejects.toThrow(cause);
  expect(storage.values).toEqual(storedValues());
});

test("the same file twice makes no copies, and an older file spares new work", async () => {
  const { repository, importText } = deviceWith();
  await importText(textOf());
  await repository.update(saveNote("session-1", "New work"));
  expect(await importText(textOf())).toMatchObject({
    profiles: [aProfile()],
    sessions: [{ note: "New work" }],
  });
});

test("an import restores what was deleted here, stamped after its tombstone", async () => {
  const { repository, importText } = deviceWith();
  await importText(textOf());
  const deleted = (await repository.update(deleteRecord("profiles", "alex"))).library;
  const restored = await importText(textOf());
  for (const name of ["profiles", "sessions", "sweatTests"]) {
    expect(restored[name]).toEqual([{ ...anExport()[name][0], updatedAt: expect.any(String) }]);
    expect(restored[name][0].updatedAt > deleted[name][0].updatedAt).toBe(true);
  }
});

test("the preview counts what would be added, updated and restored", async () => {
  const { repository } = deviceWith(storedValues({ sessions: [aSession()] }));
  const { library } = await repository.update(deleteRecord("sessions", "session-1"));
  const backup = await read(
    textOf({ profiles: [aProfile({ updatedAt: "2027-02-01T00:00:00.000Z" })] }),
  );
  expect(previewImport(backup, library).counts).toEqual([
    { collection: "profiles", added: 0, updated: 1, restored: 0 },
    { collection: "sweatTests", added: 1, updated: 0, restored: 0 },
    { collection: "sessions", added: 0, updated: 0, restored: 1 },
  ]);
});

test("only a device with no profile takes the file's units, and none takes its consent or sync", async () => {
  const text = textOf({ settings: someSettings({ units: "imperial", syncEnabled: true }) });
  expect((await deviceWith().importText(text)).settings).toMatchObject({
    units: "imperial",
    syncEnabled: false,
    disclaimerVersionAccepted: 0,
  });
  expect((await deviceWith(storedValues()).importText(text)).settings).toEqual(someSettings());
});

test("an export keeps damaged records apart, so it still imports", async () => {
  const broken = aProfile({ id: "bo", massKg: null });
  const stranded = aSession({ id: "stranded", profileId: "bo" });
  const { repository } = deviceWith(
    storedValues({ profiles: [aProfile(), broken], sessions: [aSession(), stranded] }),
  );
  const text = exportFileText(await repository.load());
  expect(JSON.parse(text).unreadable).toEqual([broken, stranded]);
  expect(await deviceWith().importText(text)).toMatchObject({
    profiles: [aProfile()],
    sessions: [aSession()],
  });
});
