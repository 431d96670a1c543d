import { screen } from "@testing-library/react-native";
import { failing } from "../../../../../test/fakes/fakeStorage";
import { aProfile } from "../../../../../test/fixtures/records";
import {
  choose,
  field,
  fill,
  open,
  press,
  expectShown,
  start,
  storage,
} from "../../../../../test/jest/phone";

test("first launch leads from the disclaimer, through a profile with a lab value, to a result", async () => {
  storage.reset();
  await start();
  await press("I understand");
  await press("Save profile");
  expectShown("Enter a name.", "This is required. Enter 30–200 kg.", /^Choose one/);

  await fill({ Name: "Alex", "Body mass": "70,0", "Lab sodium": "2400" });
  expectShown(/will use 2000 mg\/L/);
  await choose("Biological sex", "Male");
  await press("Save profile");
  await press("Calculate");
  expectShown("1120 mg/h", "Medium confidence");
});

test("the disclaimer shows again when its version has changed", async () => {
  await open({ settings: { disclaimerVersionAccepted: 0 } });
  await press("I understand");
  expectShown("Calculate");
});

test("a failed write shows an error and keeps the form", async () => {
  await open();
  await press("Edit profile");
  await fill({ "Body mass": "72" });
  await choose("Units", "Imperial");
  storage.beforeWrite = failing("profiles");
  await press("Save profile");
  expectShown(/Couldn’t save/);
  expect(field("Body mass")).toHaveDisplayValue("158.7");
  expect(storage.data("profiles")).toEqual([aProfile()]);
  expect(storage.data("settings").units).toBe("metric");
});

test("a coach finds one of 25 athletes by name", async () => {
  const squad = Array.from({ length: 23 }, (_, n) =>
    aProfile({ id: `p${n}`, label: `Runner ${n}` }),
  );
  await open({ profiles: [aProfile(), ...squad, aProfile({ id: "zoe", label: "Zoë" })] });
  await press("Alex, switch profile");
  await fill({ "Find an athlete": "zoe" });
  expect(screen.queryByText("Runner 1")).toBeNull();
  await press("Zoë");
  expect(storage.data("settings").activeProfileId).toBe("zoe");
});
