import { useCallback, useEffect, useRef } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { useScreenEvent } from "../../hooks/useScreenEvent";
import { Heading } from "../Text";

/** In a browser, takes the focus as its screen appears, so keyboards and readers start here. */
export function ScreenTitle({ title }: { title: string }) {
  const container = useRef<View>(null);
  const takeFocus = useCallback(() => {
    if (Platform.OS === "web") container.current?.focus();
  }, []);
  useEffect(takeFocus, [takeFocus]);
  useScreenEvent("focus", takeFocus);

  return (
    <View ref={container} tabIndex={-1} style={styles.container}>
      <Heading level={1} variant="title" color="onHero">
        {title}
      </Heading>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexShrink: 1, outlineStyle: "solid", outlineWidth: 0 },
});
