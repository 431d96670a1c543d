import type { ProductsProps } from "../../../types/routes";
import { Card, Columns, Hint, Notice, Screen } from "../../../ui";
import { Redirect } from "../../common/components/Redirect";
import { DosagePlan } from "../components/DosagePlan";
import { NoTargetNotice } from "../components/NoTargetNotice";
import { NutrientTable } from "../components/NutrientTable";
import { useMatches } from "../hooks/useMatches";
import { COMPARE_COUNT } from "../hooks/useSelection";
import { CHECK_THE_LABEL, describeServing } from "../utils/productWords";

/** One product's detail, or two or three side by side. */
export function ProductFactsScreen({ navigation, route }: ProductsProps<"ProductFacts">) {
  const { plan, listings } = useMatches();
  const shown = [...new Set(route.params.ids.split(","))]
    .flatMap((id) => listings.filter(({ product }) => product.id === id))
    .slice(0, COMPARE_COUNT.max);
  if (shown.length === 0) return <Redirect to="Products" />;
  const only = shown.length === 1 ? shown[0]?.product : undefined;

  const facts = (
    <>
      <NutrientTable products={shown.map(({ product }) => product)} />
      <Notice tone="caution" text={CHECK_THE_LABEL} />
    </>
  );
  const plans = (
    <>
      {plan ? (
        <Notice text="A plan is for that product alone. Don’t add plans together." />
      ) : (
        <NoTargetNotice />
      )}
      {shown
        .filter(({ product, match }) => match ?? product.note)
        .map(({ product, match }) => (
          <Card key={product.id} title={only ? match && "Dosage plan" : product.name}>
            {plan && match && <DosagePlan match={match} plan={plan} />}
            {product.note !== null && <Hint>{`Note: ${product.note}`}</Hint>}
          </Card>
        ))}
    </>
  );
  return (
    <Screen
      wide
      title={only?.name ?? "Compare"}
      subtitle={only && describeServing(only)}
      onBack={navigation.goBack}
    >
      <Columns first={facts} second={plans} />
    </Screen>
  );
}
