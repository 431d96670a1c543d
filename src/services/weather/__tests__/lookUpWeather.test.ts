import { getCurrentPositionAsync, requestForegroundPermissionsAsync } from "expo-location";
import { createFakeWeather } from "../../../../test/fakes/fakeWeather";
import { lookUpWeather } from "../lookUpWeather";

jest.mock("expo-location");

const HERE = { coords: { latitude: 45.923697, longitude: 6.869433 } };
const after = (ms, value) => () => new Promise((resolve) => setTimeout(resolve, ms, value));

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse("2027-06-01T06:00:00.000Z") });
  requestForegroundPermissionsAsync.mockReset().mockResolvedValue({ status: "granted" });
  getCurrentPositionAsync.mockReset().mockResolvedValue(HERE);
});

test("hands the source a coarse position and stamps the answer", async () => {
  const source = createFakeWeather({ humidityPct: 63.5, fetchedAt: "2030-01-01T00:00:00.000Z" });
  expect(await lookUpWeather(source)).toEqual({
    status: "found",
    conditions: { tempC: 27.5, humidityPct: 64, sun: "full" },
    fetchedAt: "2027-06-01T06:00:00.000Z",
  });
  expect(source.calls).toEqual([[45.92, 6.87]]);
});

test.each([
  [25, false, "full"],
  [26, false, "partial"],
  [70, false, "partial"],
  [71, false, "shade"],
  [0, true, "shade"],
])("%i percent cloud, night %s, suggests %s", async (cloudCoverPct, isNight, sun) => {
  expect((await lookUpWeather(createFakeWeather({ cloudCoverPct, isNight }))).conditions.sun).toBe(
    sun,
  );
});

test.each([
  { tempC: 51 },
  { tempC: NaN },
  { humidityPct: 101 },
  { cloudCoverPct: -1 },
  { fetchedAt: "soon" },
])("the answer %j counts as unavailable", async (reading) => {
  expect(await lookUpWeather(createFakeWeather(reading))).toEqual({ status: "unavailable" });
});

test("with no source it doesn't ask for location", async () => {
  expect(await lookUpWeather(undefined)).toEqual({ status: "unavailable" });
  expect(requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test("a denial takes no fix", async () => {
  requestForegroundPermissionsAsync.mockResolvedValue({ status: "denied" });
  expect(await lookUpWeather(createFakeWeather())).toEqual({ status: "denied" });
  expect(getCurrentPositionAsync).not.toHaveBeenCalled();
});

test.each([
  [2999, "found"],
  [3001, "unavailable"],
])(
  "after a slow prompt and a 5 s fix, a source that takes %i ms is %s",
  async (delayMs, status) => {
    requestForegroundPermissionsAsync.mockImplementation(after(30_000, { status: "granted" }));
    getCurrentPositionAsync.mockImplementation(after(5000, HERE));
    const outcome = lookUpWeather(Object.assign(createFakeWeather(), { delayMs }));
    await jest.advanceTimersByTimeAsync(38_000);
    expect((await outcome).status).toBe(status);
  },
);
