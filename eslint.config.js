const { defineConfig, globalIgnores } = require("eslint/config");
const expo = require("eslint-config-expo/flat");

const TESTS = ["**/__tests__/**", "test/**", "playwright.config.ts"];

module.exports = defineConfig([
  globalIgnores(["dist", "build", "**/.expo"]),
  expo,
  { files: ["**/*.js"], languageOptions: { globals: { __dirname: "readonly" } } },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TESTS,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-floating-promises": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
      "@typescript-eslint/no-unnecessary-type-assertion": "error",
      "@typescript-eslint/switch-exhaustiveness-check": "error",
    },
  },
  {
    files: ["src/**"],
    ignores: ["src/theme/**", ...TESTS],
    rules: {
      "no-console": "error",
      "no-restricted-globals": ["error", "fetch", "XMLHttpRequest", "WebSocket"],
      "no-restricted-syntax": [
        "error",
        { selector: "Literal[value=/^#[0-9a-f]{3,8}$/i]", message: "Colours belong in src/theme." },
      ],
    },
  },
]);
