import { screen } from "@testing-library/react-native";
import { StatusBar } from "expo-status-bar";
import { createFakeSyncStore } from "../../../../../test/fakes/fakeSyncStore";
import { storedValues } from "../../../../../test/fixtures/records";
import {
  choose,
  control,
  fill,
  open,
  press,
  expectShown,
  start,
  storage,
} from "../../../../../test/jest/phone";

test("the status bar follows the theme", async () => {
  await open();
  await press("Settings", "tab");
  expect(screen.UNSAFE_getByType(StatusBar).props.style).toBe("dark");
  await choose("Theme", "Dark");
  expect(screen.UNSAFE_getByType(StatusBar).props.style).toBe("light");
});

test("with no cloud account, sync is disabled and points to export and import", async () => {
  await open({}, { syncStore: Object.assign(createFakeSyncStore(), { signedIn: false }) });
  await press("Settings", "tab");
  expect(control("switch", "Cloud sync")).toBeDisabled();
  expectShown(/No cloud account is signed in.*export it here and import it/);
});

test("sync runs at start and after a change, and Delete all data leaves the cloud alone", async () => {
  const syncStore = createFakeSyncStore();
  const inCloud = async () =>
    (await syncStore.pull(null)).records
      .filter(({ record }) => !record.deletedAt)
      .map(({ collection }) => collection);
  await open({ settings: { syncEnabled: true } }, { syncStore });
  expect(await inCloud()).toEqual(["profiles"]);
  await press("Calculate");
  await press("Save session");
  await press("Settings", "tab");
  expectShown(/1 profile, 0 sweat tests, 1 session/);

  await press("Delete all data");
  await fill({ "Type DELETE": "DELETE" });
  await press("Delete all data");
  expectShown("I understand");
  expect(storage.values).toEqual({});
  expect(await inCloud()).toEqual(["profiles", "sessions"]);
});

test("data from a newer version is left untouched, with a message", async () => {
  const values = { ...storedValues(), "saltmark.profiles": '{"version":2,"data":[]}' };
  storage.reset(values);
  await start();
  expectShown(/saved by a newer version/);
  expect(storage.values).toEqual(values);
});
