module.exports = require("../app.entry-config");
