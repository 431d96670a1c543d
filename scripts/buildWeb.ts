import { exportApp } from "./exportApp";
import { writeServiceWorker } from "./serviceWorker";

exportApp(".", "dist", ["--platform", "web"]);
void writeServiceWorker("dist");
