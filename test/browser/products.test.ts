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
});
