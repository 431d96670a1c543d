import { createContext, use, useCallback, useRef, type PropsWithChildren } from "react";
import { ScrollView, View } from "react-native";
import { SPACE } from "../../theme";

type ScrollIntoView = (target: View | null) => void;

const ScrollIntoViewContext = createContext<ScrollIntoView>(() => {});

/** For controls other than text inputs, which iOS and Android do not scroll to on focus. */
export function useScrollIntoView(): ScrollIntoView {
  return use(ScrollIntoViewContext);
}

export function FormScrollView({ children }: PropsWithChildren) {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  const scrollIntoView = useCallback<ScrollIntoView>((target) => {
    if (!target || !contentRef.current) return;
    target.measureLayout(contentRef.current, (_left, top) => {
      scrollViewRef.current?.scrollTo({ y: top - SPACE.card });
    });
  }, []);

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
    >
      <View ref={contentRef} collapsable={false}>
        <ScrollIntoViewContext value={scrollIntoView}>{children}</ScrollIntoViewContext>
      </View>
    </ScrollView>
  );
}
