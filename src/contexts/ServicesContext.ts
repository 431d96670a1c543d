import { createContext } from "react";
import type { SyncStore, WeatherSource } from "../models";

/** What an entry point may hand in. The app works without either. */
export interface Services {
  weatherSource?: WeatherSource;
  syncStore?: SyncStore;
}

export const ServicesContext = createContext<Services>({});
