import { exportApp } from "../scripts/exportApp";

exportApp("test/app", "build/test-app", ["--platform", "web"]);
// --source-maps lists each bundle's modules. --no-bytecode avoids hermesc, which has no Linux Arm build.
exportApp(".", "build/bundles", ["--platform", "all", "--source-maps", "--no-bytecode"]);
