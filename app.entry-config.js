const path = require("node:path");
const { expo } = require("./app.json");

/** The app's config for an entry point in another folder, with its asset paths made to fit. */
module.exports = ({ projectRoot }) =>
  JSON.parse(JSON.stringify(expo), (_key, value) =>
    typeof value === "string" && value.startsWith("./assets/")
      ? path.relative(projectRoot, path.join(__dirname, value))
      : value,
  );
