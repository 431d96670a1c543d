import { screen } from "@testing-library/react-native";
import { aProfile, aSession } from "../../../../../test/fixtures/records";
import { fill, open, press, expectShown, storage } from "../../../../../test/jest/phone";

beforeEach(async () => {
  await open({ profiles: [aProfile({ massKg: 100 })], sessions: [aSession()] });
  await press("History", "tab");
  await press("500 mg/h");
});

test("a session opens read-only, as saved, after its profile has changed", () => {
  expectShown("Saved session", "500 mg/h", "0.80 L/h", "Why this number");
  expect(screen.queryByText(/Save session|cooler/)).toBeNull();
});

test("a note is saved, and one that is too long is refused whole", async () => {
  await fill({ Note: "n".repeat(201) });
  await press("Save note");
  expectShown("Use at most 200 characters. This has 201.");
  expect(storage.data("sessions")).toEqual([aSession()]);

  await fill({ Note: " Windy " });
  await press("Save note");
  expectShown("Note saved");
  expect(storage.data("sessions")).toMatchObject([{ note: "Windy", result: aSession().result }]);
});
