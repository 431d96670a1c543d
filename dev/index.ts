import { registerRootComponent } from "expo";
import { createElement } from "react";
import { App } from "../App";
import { signedOutSyncStore, unavailableWeather } from "./standIns";

registerRootComponent(() =>
  createElement(App, { weatherSource: unavailableWeather, syncStore: signedOutSyncStore }),
);
