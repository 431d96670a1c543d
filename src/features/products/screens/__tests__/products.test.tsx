import { screen } from "@testing-library/react-native";
import { aProfile } from "../../../../../test/fixtures/records";
import { control, fill, open, press, expectShown } from "../../../../../test/jest/phone";

// No real gel has 300 mg of sodium.
jest.mock("../../../../../assets/products.json", () =>
  jest
    .requireActual("../../../../../test/fixtures/dosage-cases.json")
    .products.map((product) => ({ ...product, note: null })),
);

async function openMatches(massKg, Duration = "60") {
  await open({ profiles: [aProfile({ massKg })] });
  await fill({ Duration });
  await press("Calculate");
  await press("See matching products");
}

test("8. Product sorting: at 600 mg/h a 300 mg gel comes first and shows 2 per hour", async () => {
  await openMatches(83);
  const [first, second] = screen.getAllByRole("button", { name: /mg sodium/ });
  expect(first).toHaveTextContent(/^Salty gel300 mg.*2 per hourMatch 100$/);
  expect(second).toHaveTextContent(/Covers 83%, held by the caffeine limit of 200 mg an hour/);
});

test("a long session's plan avoids half gels, and a product with no plan says why", async () => {
  await openMatches(70, "10h");
  await fill({ Search: "gel" });
  expect(control("button", "Caffeine gel")).toHaveTextContent(
    /No plan.*caffeine limit of 399 mg a session/,
  );
  expect(control("button", "Weak gel")).toHaveTextContent(/7 every 2 hoursMatch 0/);
  await press("Salty gel");
  expectShown(
    "3 every 2 hours",
    "15 servings",
    "450 mg/h",
    "90%",
    /Don’t add plans together/,
    /^Check the label/,
  );
});

test("no more than three products can be compared", async () => {
  await openMatches(83);
  for (const name of ["Salty gel", "Caffeine gel", "Strong tablet"])
    await press(`Select ${name}`, "checkbox");
  expect(control("checkbox", "Select Potassium mix")).toBeDisabled();
  await press("Compare");
  expectShown("300 mg", "250 mg", "1000 mg", "1 every 2 hours");
});

test("a dose stays hourly if whole gels would exceed the caffeine limit", async () => {
  await openMatches(55);
  await press("Caffeine gel");
  expectShown("1.5 per hour", /^Don’t round the half serving up/);
});
