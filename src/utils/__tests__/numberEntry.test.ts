import { readLabEntry } from "../labEntry";
import { entryText, readEntry } from "../numberEntry";
import { DURATION, HUMIDITY, MASS, OPTIONAL_VOLUME, TEMPERATURE, VOLUME } from "../quantities";

const QUANTITIES = { MASS, TEMPERATURE, HUMIDITY, DURATION, VOLUME, OPTIONAL_VOLUME };
const read = (name, text, units = "metric") => readEntry({ text, units }, QUANTITIES[name], units);

test.each([
  ["MASS", "70,5", 70.5],
  ["MASS", " 70.5\u00a0", 70.5],
  ["MASS", "70.", 70],
  ["VOLUME", ",5", 0.5],
  ["VOLUME", "1,200", 1.2],
  ["OPTIONAL_VOLUME", " ", 0],
  ["TEMPERATURE", "−8", -8],
  ["TEMPERATURE", "-0", 0],
  ["DURATION", "1,200", 1200],
  ["DURATION", "1.200", 1200],
  ["DURATION", "3:45", 225],
  ["DURATION", "3h45", 225],
  ["DURATION", "3 h 45 min", 225],
  ["DURATION", "1,5H", 90],
  ["DURATION", "24 h", 1440],
  ["DURATION", "45 min", 45],
])("%s reads %j as %d", (name, text, value) => {
  expect(read(name, text)).toEqual({ value });
});

test.each([
  ["MASS", "", "This is required. Enter 30–200 kg."],
  ["MASS", "25", "Enter 30–200 kg."],
  ...["70kg5", "1e2", "0x46", "7 0", "70,5,1", "Infinity", "-", "."].map((text) => [
    "MASS",
    text,
    "This isn’t a number. Enter 30–200 kg.",
  ]),
  ["TEMPERATURE", "51", "Enter −20 to 50 °C."],
  ["HUMIDITY", "50,5", "Use a whole number. Enter 0–100%."],
  ["DURATION", "1441", "Enter 15–1440 min. Past 24 h, plan the run in legs."],
  ["DURATION", "3:75", "This isn’t a number. Enter 15–1440 min. Hours work too, as 3:45 or 3h45."],
  ["VOLUME", "500", "Enter 0–10 L. If you mean 500 mL, that is 0.5 L."],
])("%s refuses %j", (name, text, error) => {
  expect(read(name, text)).toEqual({ error });
});

test.each([
  ["MASS", "Enter 66.2–440.9 lb.", ["66.2", "440.9"]],
  ["TEMPERATURE", "Enter −4 to 122 °F.", ["−4", "122"]],
  ["VOLUME", "Enter 0–338.1 fl oz.", ["0", "338.1"]],
])("%s gives its range in imperial, and accepts the printed bounds", (name, error, bounds) => {
  expect(read(name, "99999", "imperial")).toEqual({ error });
  for (const bound of bounds) expect(read(name, bound, "imperial")).toHaveProperty("value");
});

test("switching units changes what is shown, never what is read", () => {
  const typed = { text: "163", units: "imperial" };
  expect(entryText(typed, MASS, "metric")).toBe("73.9");
  expect(readEntry(typed, MASS, "metric").value).toBeCloseTo(73.93555631, 8);
  expect(entryText(73.93555631, MASS, "imperial")).toBe("163");
  expect(entryText(70, MASS, "imperial")).toBe("154.3");
  expect(readEntry(70, MASS, "imperial")).toEqual({ value: 70 });
});

test.each([
  ["", "mg/L", { value: null }],
  ["1,200", "mg/L", { value: 1200 }],
  ["53", "mmol/L", { value: expect.closeTo(1218.47, 8) }],
  ["53", "mg/L", { error: "Enter 200–3000 mg/L. If your report says 53 mmol/L, choose mmol/L." }],
  [
    "900",
    "mmol/L",
    { error: "Enter 8.7–130.4 mmol/L. If your report says 900 mg/L, choose mg/L." },
  ],
])("lab sodium %j in %s", (value, unit, reading) => {
  expect(readLabEntry({ value, unit })).toEqual(reading);
});
