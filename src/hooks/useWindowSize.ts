import { useWindowDimensions } from "react-native";
import { TEXT_SCALE, WIDTH } from "../theme";

const SHORT_WINDOW = 420;

export function useWindowSize() {
  const { width, height } = useWindowDimensions();
  return {
    isPhone: width < WIDTH.tablet,
    isDesktop: width >= WIDTH.desktop,
    /** Too few lines of text fit to give any up to pinned buttons. */
    isShort: height / TEXT_SCALE < SHORT_WINDOW,
  };
}
