import { readFile, writeFile } from "node:fs/promises";
import path from "node:path";
import { generateSW } from "workbox-build";

// A separate file, because the Content-Security-Policy forbids inline scripts.
const REGISTRATION_FILE = "register-sw.js";
const REGISTRATION_SCRIPT = `addEventListener("load", () => navigator.serviceWorker?.register("/sw.js"));\n`;
const REGISTRATION_TAG = `<script src="/${REGISTRATION_FILE}" defer></script>`;

/** Navigations that the server answers itself. */
const SERVER_PAGES = /^\/(privacy|terms|health|openapi\.json)\b/;

async function addRegistration(exportDirectory: string) {
  const indexPath = path.join(exportDirectory, "index.html");
  const html = (await readFile(indexPath, "utf8")).replace(REGISTRATION_TAG, "");
  await writeFile(indexPath, html.replace("</head>", `${REGISTRATION_TAG}</head>`));
  await writeFile(path.join(exportDirectory, REGISTRATION_FILE), REGISTRATION_SCRIPT);
}

async function buildServiceWorker(exportDirectory: string) {
  await addRegistration(exportDirectory);
  const { count, size, warnings } = await generateSW({
    globDirectory: exportDirectory,
    globPatterns: ["**/*.{html,js,css,ttf,woff2,png,ico}"],
    // The default excludes node_modules, and the icon font is exported under that name.
    globIgnores: [],
    maximumFileSizeToCacheInBytes: 16 * 1024 * 1024,
    // A file with a content hash in its name can be taken from the HTTP cache.
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
    navigateFallback: "/index.html",
    navigateFallbackDenylist: [SERVER_PAGES],
    // Without skipWaiting, an open tab keeps its own release's lazily loaded scripts.
    clientsClaim: true,
    cleanupOutdatedCaches: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    swDest: path.join(exportDirectory, "sw.js"),
  });
  if (warnings.length > 0) throw new Error(`Incomplete precache:\n${warnings.join("\n")}`);
  console.log(`The service worker precaches ${count} files (${(size / 1e6).toFixed(1)} MB).`);
}

const [exportDirectory] = process.argv.slice(2);
if (!exportDirectory) throw new Error("Usage: build-service-worker.ts <export directory>");
await buildServiceWorker(exportDirectory);
