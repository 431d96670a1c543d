import { Keyboard } from "react-native";
import { fill, open, press } from "../../../test/jest/phone";

const dismissKeyboard = jest.spyOn(Keyboard, "dismiss");

beforeEach(() => dismissKeyboard.mockClear());

test("submitting a valid form dismisses the keyboard", async () => {
  await open();
  await press("Calculate");
  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

test("an invalid text field keeps the keyboard open", async () => {
  await open();
  await fill({ Duration: "5" });
  await press("Calculate");
  expect(dismissKeyboard).not.toHaveBeenCalled();
});

test("an invalid radio group dismisses the keyboard", async () => {
  await open({ profiles: [] });
  await fill({ Name: "Alex", "Body mass": "70" });
  await press("Save profile");
  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});
