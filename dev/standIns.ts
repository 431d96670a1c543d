import type { SyncStore, WeatherSource } from "../src/models";

export const unavailableWeather: WeatherSource = {
  getCurrent: () => Promise.reject(new Error("unavailable")),
};

const noAccount = () => Promise.reject(new Error("no cloud account"));

export const signedOutSyncStore: SyncStore = {
  status: () => Promise.resolve("no_account"),
  push: noAccount,
  pull: noAccount,
};
