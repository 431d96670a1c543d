import { ScrollView, View } from "react-native";
import { themedStyles } from "../../../hooks/themedStyles";
import { useFormatter } from "../../../hooks/useLibrary";
import type { Nutrients, Product } from "../../../models";
import { SPACE, TEXT_SCALE } from "../../../theme";
import { Card, Hint, Text } from "../../../ui";
import { describeServing, formatNutrient, NUTRIENT_NAMES } from "../utils/productWords";

const NUTRIENTS = Object.keys(NUTRIENT_NAMES) as (keyof Nutrients)[];
const MIN_COLUMN_WIDTH = 82 * TEXT_SCALE;

/** With several products, a row's name sits above its figures, so three columns fit a phone. */
export function NutrientTable({ products }: { products: Product[] }) {
  const styles = useStyles();
  const format = useFormatter();
  const isComparison = products.length > 1;
  return (
    <Card title="Per serving">
      <ScrollView
        horizontal
        tabIndex={0}
        contentContainerStyle={[styles.full, { minWidth: MIN_COLUMN_WIDTH * products.length }]}
      >
        <View role="table" aria-label="Per serving" style={styles.full}>
          {isComparison && (
            <View role="row" style={styles.row}>
              <View role="cell" style={styles.full} />
              {products.map((product) => (
                <View key={product.id} role="columnheader" style={styles.column}>
                  <Text variant="label">{product.name}</Text>
                  <Text variant="caption" color="secondary">
                    {describeServing(product)}
                  </Text>
                </View>
              ))}
            </View>
          )}
          {NUTRIENTS.map((nutrient) => (
            <View key={nutrient} role="row" style={styles.row}>
              <View role="rowheader" style={isComparison ? styles.full : styles.column}>
                <Hint>{NUTRIENT_NAMES[nutrient]}</Hint>
              </View>
              {products.map((product) => (
                <View key={product.id} role="cell" style={isComparison && styles.column}>
                  <Text variant="figure">
                    {formatNutrient(nutrient, product[nutrient], format)}
                  </Text>
                </View>
              ))}
            </View>
          ))}
        </View>
      </ScrollView>
      <Hint>A dash means unknown or, for fluid, that the serving includes none.</Hint>
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  full: { width: "100%" },
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: SPACE.small,
    paddingVertical: SPACE.small,
    borderBottomWidth: 1,
    borderBottomColor: colors.cardEdge,
  },
  column: { flex: 1 },
}));
