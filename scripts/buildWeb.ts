import { addCompileHints } from "./compileHints";
import { exportApp } from "./exportApp";
import { writeServiceWorker } from "./serviceWorker";

exportApp(".", "dist", ["--platform", "web"]);
addCompileHints("dist");
void writeServiceWorker("dist");
