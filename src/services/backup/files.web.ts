import type { PickedFile } from "./readBackup";

const DOWNLOAD_GRACE_MS = 60_000;

/** A download leaves no copy with the app. */
export function removeCachedExports(): void {}

export function handOverFile(name: string, text: string): Promise<void> {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([text], { type: "application/json" }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_GRACE_MS);
  return Promise.resolve();
}

export function pickFile(): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    const input = document.createElement("input");
    input.type = "file";
    input.accept = ".json,application/json";
    input.hidden = true;
    input.onchange = input.oncancel = () => {
      resolve(input.files?.[0] ?? null);
      input.remove();
    };
    // Safari reports no change for an input that is outside the page.
    document.body.append(input);
    input.click();
  });
}
