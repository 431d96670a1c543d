import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

export type PlannerRoutes = {
  Planner: undefined;
  Results: undefined;
  ProfileEditor: { profileId?: string } | undefined;
  SweatTests: undefined;
  SweatTestStep: { step: number };
  SweatTest: { testId: string };
  SweatTestEditor: { testId: string };
};

export type ProductsRoutes = {
  Products: undefined;
  /** One product's id, or two or three joined by commas. */
  ProductFacts: { ids: string };
};

export type HistoryRoutes = {
  History: undefined;
  Session: { sessionId: string };
};

export type TabRoutes = {
  PlannerTab: NavigatorScreenParams<PlannerRoutes> | undefined;
  ProductsTab: NavigatorScreenParams<ProductsRoutes> | undefined;
  HistoryTab: NavigatorScreenParams<HistoryRoutes> | undefined;
  Settings: undefined;
};

export type RootRoutes = {
  Disclaimer: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Sources: undefined;
};

export type PlannerProps<Name extends keyof PlannerRoutes> = NativeStackScreenProps<
  PlannerRoutes,
  Name
>;
export type ProductsProps<Name extends keyof ProductsRoutes> = NativeStackScreenProps<
  ProductsRoutes,
  Name
>;
export type HistoryProps<Name extends keyof HistoryRoutes> = NativeStackScreenProps<
  HistoryRoutes,
  Name
>;
