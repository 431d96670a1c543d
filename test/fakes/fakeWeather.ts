/** Answers with `reading` after `delayMs`, unless it is told to fail or the browser is offline. */
export function createFakeWeather(reading = {}) {
  const fake = {
    reading: { tempC: 27.5, humidityPct: 64, cloudCoverPct: 10, isNight: false, ...reading },
    delayMs: 0,
    failing: false,
    calls: [],
    async getCurrent(lat, lon) {
      fake.calls.push([lat, lon]);
      if (fake.failing || globalThis.navigator?.onLine === false) throw new Error("unavailable");
      if (fake.delayMs > 0) await new Promise((resolve) => setTimeout(resolve, fake.delayMs));
      return { fetchedAt: new Date().toISOString(), ...fake.reading };
    },
  };
  return fake;
}
