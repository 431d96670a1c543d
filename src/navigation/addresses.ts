import type { LinkingOptions, PathConfigMap } from "@react-navigation/native";
import { clamp, WIZARD_STEP_COUNT } from "../models";
import type { RootRoutes, TabRoutes } from "../types/routes";

const parseStep = (text: string) =>
  clamp(parseInt(text, 10) || 1, { min: 1, max: WIZARD_STEP_COUNT });

const TABS: PathConfigMap<TabRoutes> = {
  PlannerTab: {
    initialRouteName: "Planner",
    screens: {
      Planner: "",
      Results: "results",
      ProfileEditor: "profile/:profileId?",
      SweatTests: "sweat-tests",
      SweatTestStep: { path: "sweat-tests/new/:step", parse: { step: parseStep } },
      SweatTest: "sweat-tests/:testId",
      SweatTestEditor: "sweat-tests/:testId/edit",
    },
  },
  ProductsTab: {
    initialRouteName: "Products",
    screens: { Products: "products", ProductFacts: "products/:ids" },
  },
  HistoryTab: {
    initialRouteName: "History",
    screens: { History: "history", Session: "history/:sessionId" },
  },
  Settings: "settings",
};

/** Each screen's address in a browser. Whatever is opened directly has `home` underneath it. */
export const linkingFrom = (home: keyof RootRoutes): LinkingOptions<RootRoutes> => ({
  prefixes: [],
  config: {
    initialRouteName: home,
    screens: {
      Sources: "sources",
      ...(home === "Tabs" ? { Tabs: { screens: TABS } } : { Disclaimer: "" }),
    },
  },
});
