import { readFileSync } from "node:fs";
import { gzipSync } from "node:zlib";

/** Returns the total gzipped size, in kB, of the scripts that dist/index.html references. */
export function measureInitialScriptsKb() {
  const indexHtml = readFileSync("dist/index.html", "utf8");
  let totalBytes = 0;
  for (const [, scriptPath] of indexHtml.matchAll(/<script src="([^"]+)"/g)) {
    totalBytes += gzipSync(readFileSync(`dist${scriptPath}`)).length;
  }
  return totalBytes / 1000;
}
