import { registerRootComponent } from "expo";
import { createElement } from "react";
import { App } from "../../App";
import { createFakeSyncStore } from "../fakes/fakeSyncStore";
import { createFakeWeather } from "../fakes/fakeWeather";

const fakes = { weatherSource: createFakeWeather(), syncStore: createFakeSyncStore() };

// Browser tests steer the fakes through this.
Object.assign(globalThis, { fakes });

registerRootComponent(() => createElement(App, fakes));
