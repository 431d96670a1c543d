import { generateSW } from "workbox-build";

/** Lets the web app in `folder` load offline after one visit. */
export async function writeServiceWorker(folder: string): Promise<void> {
  const { warnings } = await generateSW({
    swDest: `${folder}/sw.js`,
    globDirectory: folder,
    globPatterns: ["**/*"],
    // The default would drop the assets that Expo files under node_modules.
    globIgnores: [],
    navigateFallback: "/index.html",
    // A new release takes over as soon as it is cached, so the next load is that release.
    skipWaiting: true,
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(warnings.join("\n"));
}
