import type { ReactElement, ReactNode } from "react";
import { FlatList, ScrollView, StyleSheet, View } from "react-native";
import { useWindowSize } from "../../hooks/useWindowSize";
import { SPACE } from "../../theme";
import { Frame } from "./Frame";
import { Hero } from "./Hero";
import { Measure } from "./Measure";
import type { ScreenProps } from "./Screen";

interface ListScreenProps<Item> extends Omit<ScreenProps, "wide" | "standalone"> {
  items: readonly Item[];
  keyOf(item: Item): string;
  renderItem(item: Item): ReactElement;
  /** Above the list, or beside it on a desktop. */
  aside?: ReactNode;
  empty: ReactNode;
}

/** A screen around a virtualised list. */
export function ListScreen<Item>(props: ListScreenProps<Item>) {
  const { items, keyOf, renderItem, aside, empty, footer, ...heroProps } = props;
  const split = useWindowSize().isDesktop && !!aside;
  const hero = <Hero {...heroProps} wide={split} />;
  const Line = split ? View : Measure;

  const header = (
    <View style={styles.header}>
      {!split && hero}
      {!split && !!aside && <Measure>{aside}</Measure>}
    </View>
  );
  const list = (
    <FlatList
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item }) => <Line style={styles.line}>{renderItem(item)}</Line>}
      ListHeaderComponent={header}
      ListEmptyComponent={<Line style={styles.line}>{empty}</Line>}
      initialNumToRender={6}
      maxToRenderPerBatch={6}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      style={styles.column}
    />
  );

  if (!split) return <Frame footer={footer}>{list}</Frame>;
  return (
    <Frame footer={footer} wide>
      {hero}
      <Measure wide style={styles.columns}>
        <ScrollView style={styles.column} contentContainerStyle={styles.aside}>
          {aside}
        </ScrollView>
        {list}
      </Measure>
    </Frame>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACE.card, paddingBottom: SPACE.card },
  line: { paddingBottom: SPACE.gap },
  columns: { flex: 1, flexDirection: "row", gap: SPACE.card },
  column: { flex: 1 },
  aside: { gap: SPACE.card, paddingVertical: SPACE.card, paddingHorizontal: SPACE.hair },
});
