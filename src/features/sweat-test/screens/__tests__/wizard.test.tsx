import { act, screen } from "@testing-library/react-native";
import { DeviceEventEmitter, Platform } from "react-native";
import { failing } from "../../../../../test/fakes/fakeStorage";
import {
  field,
  fill,
  open,
  press,
  restart,
  expectShown,
  storage,
  wait,
} from "../../../../../test/jest/phone";

async function startAndWalk(...steps) {
  await open();
  await press("Sweat tests");
  await press("New sweat test");
  for (const entries of [{}, ...steps]) {
    await fill(entries);
    await press("Next");
  }
}

async function goBack() {
  if (Platform.OS !== "android") return press("Back");
  act(() => DeviceEventEmitter.emit("hardwareBackPress"));
  return wait();
}

test("Back goes back a step, before and after the app is closed", async () => {
  await startAndWalk({ "Weight before": "71.3" }, {});
  await goBack();
  expectShown(/Step 3 of 7/);

  await restart();
  await press("Resume");
  expectShown(/Step 3 of 7/);
  await goBack();
  expect(field("Weight before")).toHaveDisplayValue("71.3");
});

test("a draft is discarded only after a question", async () => {
  await startAndWalk({ "Weight before": "71.3" });
  await press("Finish later");
  await press("Discard");
  expect(storage.data("drafts")).toHaveLength(1);
  await press("Discard");
  expect(storage.data("drafts")).toEqual([]);
  expect(screen.queryByText("Resume")).toBeNull();
});

test("a draft that can't be stored says so and stays on screen", async () => {
  await startAndWalk();
  storage.beforeWrite = failing();
  await fill({ "Weight before": "71.3" });
  expectShown(/Write your figures down/);
  expect(field("Weight before")).toHaveDisplayValue("71.3");
});

test("an unlikely test asks before it is saved", async () => {
  await startAndWalk(
    { "Weight before": "70" },
    { Duration: "30" },
    { "Fluid drunk": "0" },
    { "Weight after": "68" },
    {},
  );
  await press("Save test");
  expectShown("Is this right?", /4.00 L\/h is unusually high.*under 45 min/);
  expect(storage.data("sweatTests")).toEqual([]);
  await press("Save anyway");
  expect(storage.data("sweatTests")).toMatchObject([{ sweatRateLph: 4 }]);
  expectShown("Used for calculations");
});
