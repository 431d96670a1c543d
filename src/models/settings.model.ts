export const UNIT_SYSTEMS = ["metric", "imperial"] as const;
export const THEME_CHOICES = ["system", "light", "dark"] as const;

export type Units = (typeof UNIT_SYSTEMS)[number];
export type ThemeChoice = (typeof THEME_CHOICES)[number];

export interface Settings {
  units: Units;
  theme: ThemeChoice;
  syncEnabled: boolean;
  disclaimerVersionAccepted: number;
  activeProfileId: string | null;
}

export const DEFAULT_SETTINGS: Settings = {
  units: "metric",
  theme: "system",
  syncEnabled: false,
  disclaimerVersionAccepted: 0,
  activeProfileId: null,
};
