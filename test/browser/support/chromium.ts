import { existsSync } from "node:fs";
import path from "node:path";

const EXECUTABLE_NAMES = ["chromium", "chromium-browser"];

function findExecutable() {
  if (process.env.CHROMIUM_PATH) return process.env.CHROMIUM_PATH;
  const executablePath = process.env.PATH.split(path.delimiter)
    .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)))
    .find((candidate) => existsSync(candidate));
  if (!executablePath) {
    throw new Error(`CHROMIUM_PATH is unset and PATH contains no ${EXECUTABLE_NAMES.join(" or ")}`);
  }
  return executablePath;
}

export function getLaunchOptions() {
  return { executablePath: findExecutable(), args: ["--disable-gpu", "--disable-quic"] };
}
