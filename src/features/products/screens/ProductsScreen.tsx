import { useCallback, useMemo, useState } from "react";
import type { Category } from "../../../models";
import { productFilter } from "../../../services/catalogue";
import type { ProductsProps } from "../../../types/routes";
import {
  Button,
  ChoiceGroup,
  EmptyState,
  Hint,
  ListScreen,
  SearchIcon,
  type Choices,
} from "../../../ui";
import { countOf } from "../../../utils/text";
import { ProfileSwitcher } from "../../common/components/ProfileSwitcher";
import { CompareBar } from "../components/CompareBar";
import { NoTargetNotice } from "../components/NoTargetNotice";
import { ProductRow } from "../components/ProductRow";
import { SearchField } from "../components/SearchField";
import { useMatches } from "../hooks/useMatches";
import { useSelection } from "../hooks/useSelection";

const FILTERS: Choices<Category | "all"> = {
  all: { label: "All" },
  drink: { label: "Drinks" },
  gel: { label: "Gels" },
  chew: { label: "Chews" },
  tablet: { label: "Tablets" },
  powder: { label: "Powders" },
  capsule: { label: "Capsules" },
};

export function ProductsScreen({ navigation }: ProductsProps<"Products">) {
  const { plan, listings } = useMatches();
  const selection = useSelection();
  const [query, setQuery] = useState("");
  const [category, setCategory] = useState<Category | "all">("all");
  // Changing the key remounts SearchField, which clears its text.
  const [searchFieldKey, setSearchFieldKey] = useState(0);
  const filteredListings = useMemo(() => {
    const matchesFilter = productFilter(query, category);
    return listings.filter(({ product }) => matchesFilter(product));
  }, [listings, query, category]);
  const open = useCallback(
    (ids: string) => navigation.navigate("ProductFacts", { ids }),
    [navigation],
  );

  function resetFilters() {
    setSearchFieldKey(searchFieldKey + 1);
    setQuery("");
    setCategory("all");
  }

  return (
    <ListScreen
      title="Products"
      subtitle={`Sorted by ${plan ? `match for ${plan.result.advisedSodiumMg} mg/h` : "name"}. Always check the label.`}
      corner={<ProfileSwitcher />}
      aside={
        <>
          <SearchField key={searchFieldKey} initialQuery={query} onQueryChange={setQuery} />
          <ChoiceGroup
            chips
            label="Category"
            choices={FILTERS}
            value={category}
            onChange={setCategory}
          />
          {!plan && <NoTargetNotice />}
          <Hint aria-live="polite">
            {`${countOf(filteredListings.length, "product")}.`}
            {filteredListings.length > 0 && " Tick two or three to compare."}
          </Hint>
        </>
      }
      items={filteredListings}
      keyOf={({ product }) => product.id}
      renderItem={(listing) => {
        const selected = selection.ids.includes(listing.product.id);
        return (
          <ProductRow
            {...listing}
            selected={selected}
            selectable={selected || !selection.isFull}
            onToggle={selection.toggle}
            onOpen={open}
          />
        );
      }}
      empty={
        <EmptyState
          icon={SearchIcon}
          title="No products match"
          text="Try fewer words, or another category."
        >
          <Button kind="secondary" label="Show all products" onPress={resetFilters} />
        </EmptyState>
      }
      footer={
        selection.ids.length > 0 && (
          <CompareBar
            count={selection.ids.length}
            onCompare={() => open(selection.ids.join())}
            onClear={selection.clear}
          />
        )
      }
    />
  );
}
