import { runExpoCli } from "./expoCli";

runExpoCli(["start", "dev", "--go", ...process.argv.slice(2)]);
