import type { PropsWithChildren } from "react";
import { StyleSheet } from "react-native";
import { useWindowSize } from "../../hooks/useWindowSize";
import { SPACE } from "../../theme";
import { FormScrollView } from "./FormScrollView";
import { Frame, type FrameProps } from "./Frame";
import { Hero, type HeroProps } from "./Hero";
import { Measure } from "./Measure";

export type ScreenProps = HeroProps & FrameProps;

export function Screen({ footer, standalone, children, ...hero }: PropsWithChildren<ScreenProps>) {
  const { isShort } = useWindowSize();
  return (
    <Frame footer={!isShort && footer} standalone={standalone} wide={hero.wide}>
      <FormScrollView>
        <Hero {...hero} />
        <Measure wide={hero.wide} style={styles.body}>
          {children}
          {isShort && footer}
        </Measure>
      </FormScrollView>
    </Frame>
  );
}

const styles = StyleSheet.create({
  body: { gap: SPACE.card, paddingTop: SPACE.card, paddingBottom: SPACE.section },
});
