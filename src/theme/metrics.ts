export const SPACE = { hair: 2, tight: 4, small: 8, gap: 12, card: 16, gutter: 20, section: 24 };
export const RADIUS = { field: 12, card: 16, sheet: 24, hero: 30, pill: 999 };
export const TOUCH_TARGET = 44;

export const WIDTH = {
  /** From here a dialog is centred instead of rising from the bottom edge. */
  tablet: 600,
  /** From here the tabs are a sidebar and screens may use two columns. */
  desktop: 1024,
  column: 680,
  twoColumns: 1080,
  sidebar: 220,
  dialog: 460,
};
