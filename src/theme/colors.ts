const light = {
  brand: "#6C3BAA",
  onBrand: "#FFFFFF",
  hero: "#6C3BAA",
  onHero: "#FFFFFF",
  onHeroSoft: "#EDE5FA",
  heroInset: "#FFFFFF26",
  page: "#F8FAFC",
  card: "#FFFFFF",
  text: "#1E293B",
  secondary: "#475569",
  faint: "#64748B",
  cardEdge: "#E2E8F0",
  fieldEdge: "#7C8BA1",
  good: "#047857",
  info: "#1D4ED8",
  caution: "#B45309",
  danger: "#B91C1C",
  shadow: "#0F172A1A",
  backdrop: "#0F172A99",
};

export type Palette = typeof light;
export type ColorRole = keyof Palette;
export type Accent = "brand" | "good" | "info" | "caution" | "danger";

const dark: Palette = {
  ...light,
  brand: "#A78BFA",
  onBrand: "#0F172A",
  hero: "#5B2E91",
  page: "#111827",
  card: "#1E293B",
  text: "#F1F5F9",
  secondary: "#CBD5E1",
  faint: "#94A3B8",
  cardEdge: "#334155",
  good: "#34D399",
  info: "#60A5FA",
  caution: "#FBBF24",
  danger: "#F87171",
  shadow: "#00000059",
  backdrop: "#000000B3",
};

export const PALETTES = { light, dark };
export type Scheme = keyof typeof PALETTES;

/** The gauge sits on the hero, which is dark in both schemes. */
export const BAND_COLORS = {
  low: "#6EE7B7",
  moderate: "#93C5FD",
  high: "#FCD34D",
  very_high: "#FCA5A5",
};
export const ON_BAND_COLOR = dark.onBrand;

/** A faint wash. Both schemes use the brighter hues, because thinned dark ones turn muddy. */
export const tint = (accent: Accent) => `${dark[accent]}1A`;
