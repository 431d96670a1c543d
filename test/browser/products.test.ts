import { expect, test } from "./support/fixtures";

test.beforeEach(({ app }) => app.openPath("/products"));

test("search ignores case, accents and surrounding whitespace", async ({ app }) => {
  await app.fillFields({ Search: " NAAK " });
  await expect(app.productRows).toHaveText([/Näak/, /Näak/, /Näak/]);
});

test("a category filter narrows the search results", async ({ app }) => {
  await app.fillFields({ Search: "naak" });
  await app.selectRadio("Category", "Powders");
  await expect(app.productRows).toHaveText([/Näak Ultra Drink Mix/]);
});

test("the empty state resets the search", async ({ app }) => {
  await app.fillFields({ Search: "zzz" });
  await expect(app.getHeading("No products match")).toBeVisible();
  await app.clickButton("Show all products");
  await expect(app.getText(/^148 products/)).toBeVisible();
  await expect(app.getField("Search")).toHaveValue("");
});

test("the search text survives a tablet rotation into the two-column layout", async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 820, height: 1180 });
  await app.fillFields({ Search: "naak" });
  await expect(app.productRows).toHaveCount(3);
  await page.setViewportSize({ width: 1180, height: 820 });
  await expect(page.getByRole("navigation")).toContainText("Saltmark");
  await expect(app.getField("Search")).toHaveValue("naak");
});
