/** From the top down. A layer may import only from itself and the layers after it. */
const LAYERS = [
  "navigation/",
  "features/(?!common/)",
  "features/common/",
  "ui/",
  "(hooks|contexts)/",
  "store/",
  "services/",
  "(utils|engine)/",
  "(theme|types)/",
  "models/",
].map((folder) => `^src/${folder}`);

const TESTS = ["__tests__/", "^test/"];

const forbid = (name, from, to) => ({
  name,
  severity: "error",
  from: { pathNot: TESTS, ...from },
  to,
});

module.exports = {
  forbidden: [
    ...LAYERS.slice(1).map((path, above) =>
      forbid("imports-run-one-way", { path }, { path: LAYERS.slice(0, above + 1) }),
    ),
    forbid(
      "features-stand-alone",
      { path: "^src/features/([^/]+)/" },
      { path: "^src/features/", pathNot: "^src/features/($1|common)/" },
    ),
    forbid(
      "engine-is-pure",
      { path: "^src/(engine|models)/" },
      { pathNot: "^src/(engine|models)/" },
    ),
    forbid("only-tests-import-test", {}, { path: TESTS }),
    forbid("nothing-imports-dev", { pathNot: "^dev/" }, { path: "^dev/" }),
    forbid("no-circles", {}, { circular: true }),
  ],
  options: { doNotFollow: { path: "node_modules" }, tsPreCompilationDeps: true },
};
