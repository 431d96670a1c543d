const DEFAULT_ROOT_PX = 16;

export const TEXT_SCALE =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_ROOT_PX;

/** Sized in rem, because pixel sizes ignore the browser's text size setting. */
export const font = (fontFamily: string, size: number, leading: number) => ({
  fontFamily: `${fontFamily}, system-ui, sans-serif`,
  fontSize: `${size / DEFAULT_ROOT_PX}rem`,
  lineHeight: String(leading),
});
