import { memo } from "react";
import { View } from "react-native";
import { themedStyles } from "../../../hooks/themedStyles";
import { useFormatter } from "../../../hooks/useLibrary";
import type { ProductMatch } from "../../../models";
import { SPACE } from "../../../theme";
import { cardSurface, CheckIcon, Hint, Icon, Row, Tag, Text, Touchable } from "../../../ui";
import type { Listing } from "../hooks/useMatches";
import { describeDose, describeLimits, describeServing, whyNoPlan } from "../utils/productWords";

interface ProductRowProps extends Listing {
  selected: boolean;
  selectable: boolean;
  onToggle(id: string): void;
  onOpen(id: string): void;
}

function Dose({ match }: { match: ProductMatch }) {
  const styles = useStyles();
  const format = useFormatter();
  if (match.score === null) return <Hint color="caution">{whyNoPlan(match, format)}</Hint>;
  return (
    <>
      <Row wrap gap="tight" style={styles.dose}>
        <Text variant="figure" color="brand">
          {describeDose(match)}
        </Text>
        <Tag label={`Match ${Math.max(match.score, 0)}`} />
      </Row>
      {match.limits.length > 0 && (
        <Hint color="caution">{`Covers ${match.coveragePct}%, held by ${describeLimits(match, format)}.`}</Hint>
      )}
    </>
  );
}

export const ProductRow = memo(function ProductRow(props: ProductRowProps) {
  const { product, match, selected, selectable, onToggle, onOpen } = props;
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <Touchable onPress={() => onOpen(product.id)} style={styles.summary}>
        <Text variant="strong">{product.name}</Text>
        <Hint>{`${product.sodiumMg} mg sodium · ${describeServing(product)}`}</Hint>
        {match && <Dose match={match} />}
      </Touchable>
      <Touchable
        role="checkbox"
        aria-checked={selected}
        aria-label={`Select ${product.name}`}
        disabled={!selectable}
        onPress={() => onToggle(product.id)}
        style={styles.select}
      >
        <View style={[styles.box, selected && styles.ticked]}>
          {selected && <Icon icon={CheckIcon} color="onBrand" size={18} />}
        </View>
      </Touchable>
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  card: { ...cardSurface(colors), flexDirection: "row" },
  summary: { flex: 1, gap: SPACE.tight, paddingVertical: SPACE.gap, paddingLeft: SPACE.card },
  dose: { justifyContent: "space-between" },
  select: { paddingHorizontal: SPACE.card, justifyContent: "center" },
  box: {
    width: 24,
    height: 24,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 2,
    borderRadius: 6,
    borderColor: colors.fieldEdge,
  },
  ticked: { borderColor: colors.brand, backgroundColor: colors.brand },
}));
