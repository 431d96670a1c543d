// Screens that the first calculation does not need. On the web they form a separate chunk.
export { HistoryScreen } from "../features/history/screens/HistoryScreen";
export { SessionScreen } from "../features/history/screens/SessionScreen";
export { SourcesScreen } from "../features/onboarding/screens/SourcesScreen";
export { ProductFactsScreen } from "../features/products/screens/ProductFactsScreen";
export { ProductsScreen } from "../features/products/screens/ProductsScreen";
export { SweatTestEditorScreen } from "../features/sweat-test/screens/SweatTestEditorScreen";
export { SweatTestScreen } from "../features/sweat-test/screens/SweatTestScreen";
export { SweatTestsScreen } from "../features/sweat-test/screens/SweatTestsScreen";
export { SweatTestStepScreen } from "../features/sweat-test/screens/SweatTestStepScreen";
