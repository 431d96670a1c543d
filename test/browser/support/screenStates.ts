import { createCoachData } from "../../fixtures/coachData";
import { anExport, aProfile } from "../../fixtures/records";

/** These values are valid in both unit systems. */
const WIZARD_STEPS = [
  {},
  { "Weight before": "150" },
  {},
  { "Fluid drunk": "0.5" },
  { "Weight after": "149" },
  {},
];

async function calculateHardRun(app) {
  await app.selectRadio("Intensity", "Hard");
  await app.clickButton("Calculate");
}

async function calculateHotRace(app, units) {
  await app.selectRadio("Intensity", "Race");
  await app.fillFields({
    Duration: "4:30",
    Temperature: units === "imperial" ? "95" : "35",
    Humidity: "80",
  });
  await app.clickButton("Calculate");
}

async function selectThreeProducts(app, units) {
  await calculateHotRace(app, units);
  await app.clickButton("See matching products");
  for (const rowIndex of [0, 2, 4]) await app.page.getByRole("checkbox").nth(rowIndex).click();
}

async function compareThreeProducts(app, units) {
  await selectThreeProducts(app, units);
  await app.clickButton("Compare");
}

async function triggerPlannerNotices(app) {
  await app.completeWizardSteps(WIZARD_STEPS.slice(0, 2));
  await app.clickButton("Finish later");
  await app.clickButton("Use my location weather");
}

function createWizardState(stepNumber) {
  return {
    path: "/sweat-tests/new/1",
    setUp: (app) => app.completeWizardSteps(WIZARD_STEPS.slice(0, stepNumber - 1)),
  };
}

const IMPORT_FILE_TEXT = JSON.stringify(anExport({ profiles: [aProfile({ id: "imported" })] }));

/** Every screen and dialog. `data` defaults to the coach fixture; `setUp` runs after `path` loads. */
export const SCREEN_STATES = {
  disclaimer: { path: "/", data: { settings: { disclaimerVersionAccepted: 0 } } },
  sources: { path: "/sources" },
  "first profile": { path: "/", data: { profiles: [] } },
  "profile with errors": { path: "/profile", setUp: (app) => app.clickButton("Save profile") },
  "profile delete dialog": {
    path: "/profile/long-name",
    setUp: (app) => app.clickButton("Delete profile"),
  },
  "profile switcher": { path: "/", setUp: (app) => app.clickButton("Alex, switch profile") },
  planner: { path: "/" },
  "planner with notices": { path: "/sweat-tests/new/1", setUp: triggerPlannerNotices },
  results: { path: "/", setUp: calculateHardRun },
  "results with warnings": { path: "/", setUp: calculateHotRace },
  "empty sweat tests": { path: "/sweat-tests", data: {} },
  "sweat tests": { path: "/sweat-tests" },
  "wizard step 1": createWizardState(1),
  "wizard step 2": createWizardState(2),
  "wizard step 3": createWizardState(3),
  "wizard step 4": createWizardState(4),
  "wizard step 5": createWizardState(5),
  "wizard step 6": createWizardState(6),
  "wizard step 7": createWizardState(7),
  "sweat test": { path: "/sweat-tests/test-1" },
  "sweat test editor": { path: "/sweat-tests/test-1/edit" },
  "products by name": { path: "/products" },
  "products by match": { path: "/", setUp: selectThreeProducts },
  "empty product search": { path: "/products", setUp: (app) => app.fillFields({ Search: "zzz" }) },
  "product detail": { path: "/products/gu-energy-gel-salted-flavours" },
  "product comparison": { path: "/", setUp: compareThreeProducts },
  "empty history": { path: "/history", data: {} },
  history: { path: "/history" },
  "saved session": { path: "/history/session-4" },
  settings: { path: "/settings" },
  "import dialog": { path: "/settings", setUp: (app) => app.selectImportFile(IMPORT_FILE_TEXT) },
  "delete all dialog": { path: "/settings", setUp: (app) => app.clickButton("Delete all data") },
  "storage recovery": { path: "/", data: { sessions: "not an array" } },
};

export async function openScreenState(app, stateName, units) {
  const { path, data = createCoachData(), setUp } = SCREEN_STATES[stateName];
  await app.openPath(path, { ...data, settings: { units, ...data.settings } });
  await setUp?.(app, units);
}
