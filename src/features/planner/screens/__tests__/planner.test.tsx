import { screen } from "@testing-library/react-native";
import { impactAsync } from "expo-haptics";
import { getCurrentPositionAsync, requestForegroundPermissionsAsync } from "expo-location";
import { AccessibilityInfo, Linking } from "react-native";
import { failing } from "../../../../../test/fakes/fakeStorage";
import { createFakeWeather } from "../../../../../test/fakes/fakeWeather";
import { aProfile, aSweatTest } from "../../../../../test/fixtures/records";
import {
  choose,
  control,
  field,
  fill,
  open,
  press,
  expectShown,
  storage,
  wait,
} from "../../../../../test/jest/phone";

jest.mock("expo-location");
jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  impactAsync: jest.fn(async () => {}),
}));

const slowWeather = () => ({
  weatherSource: Object.assign(createFakeWeather(), { delayMs: 3000 }),
});

beforeEach(() => {
  requestForegroundPermissionsAsync.mockResolvedValue({ status: "granted" });
  getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: 0, longitude: 0 } });
});

test("Calculate shows the result and its outlook, with a tap and an announcement", async () => {
  await open();
  await press("Calculate");
  expectShown(
    "500 mg/h",
    "0.80 L/h",
    "720 mg",
    "Low confidence",
    "420 mg/h",
    "590 mg/h",
    "0.2%",
    "Next step: do a sweat test",
  );
  expect(impactAsync).toHaveBeenCalledWith("light");
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    "Take 500 milligrams of sodium an hour",
  );
});

test("a run easier than the test says what to take, and why", async () => {
  await open({
    profiles: [aProfile({ activeSweatTestId: "test-1" })],
    sweatTests: [aSweatTest({ intensity: "hard" })],
  });
  await choose("Intensity", "Easy");
  await fill({ Duration: "10h" });
  await press("Calculate");
  expectShown(
    "950 mg/h",
    "Take 610 mg/h",
    "511–682 mL/h",
    "6100 mg",
    "over 5%",
    /easier than your test/,
    /intensity differs from your test/,
  );
});

test("a number pad can enter −8 °C and be closed", async () => {
  await open();
  expect(field("Temperature").props).toMatchObject({
    keyboardType: "decimal-pad",
    enterKeyHint: "done",
  });
  await fill({ Temperature: "8" });
  await press("Plus or minus");
  await press("Calculate");
  expectShown("Freezing cold.", /Seek medical advice/);
});

test("a session is called saved only once it has been written", async () => {
  await open();
  await press("Calculate");
  storage.beforeWrite = failing();
  await press("Save session");
  expectShown(/Couldn’t save/, "Save session");
  storage.beforeWrite = () => {};
  await press("Save session");
  expectShown("Saved to History");
  expect(storage.data("sessions")).toHaveLength(1);
});

test("late weather never overwrites what was typed meanwhile", async () => {
  await open({}, slowWeather());
  await press("Use my location weather");
  await fill({ Temperature: "12" });
  await wait(4000);
  expect(field("Temperature")).toHaveDisplayValue("12");
  expect(screen.queryByText(/from weather/)).toBeNull();
});

test("late weather keeps a sun level chosen meanwhile", async () => {
  await open({}, slowWeather());
  await press("Use my location weather");
  await choose("Sun exposure", "Partial");
  await wait(4000);
  expect(field("Temperature")).toHaveDisplayValue("27.5");
  expect(control("radio", "Partial")).toBeChecked();
});

test("denied location links to the phone's settings", async () => {
  requestForegroundPermissionsAsync.mockResolvedValue({ status: "denied" });
  await open({}, slowWeather());
  await press("Use my location weather");
  expectShown("Location off – enter conditions manually");
  await press("Open settings");
  expect(Linking.openSettings).toHaveBeenCalled();
});
