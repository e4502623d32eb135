// Exports the iOS and Android bundles. Fails if one holds anything from dev/ or is too large.
import { execFileSync } from "node:child_process";
import { readFileSync, statSync } from "node:fs";
import path from "node:path";

const OUTPUT_DIRECTORY = "dist";
const MAX_BUNDLE_BYTES = 9_000_000;

const readJson = (filePath) => JSON.parse(readFileSync(filePath, "utf8"));
const resolveOutput = (relativePath) => path.join(OUTPUT_DIRECTORY, relativePath);

function checkBundle(platform, { bundle, assets }) {
  const filePaths = new Set([bundle, ...assets.map((asset) => asset.path)]);
  const byteCount = [...filePaths].reduce(
    (sum, file) => sum + statSync(resolveOutput(file)).size,
    0,
  );
  console.log(`${platform}: ${(byteCount / 1e6).toFixed(2)} MB of bytecode and assets`);

  const { sources } = readJson(resolveOutput(`${bundle}.map`));
  const projectSources = sources.filter((source) => !source.includes("node_modules/"));
  const faults = projectSources
    .filter((source) => /(^|\/)dev\//.test(source))
    .map((source) => `contains ${source}`);
  if (!projectSources.some((source) => source.endsWith("client/index.ts"))) {
    faults.push("does not contain client/index.ts");
  }
  if (readFileSync(resolveOutput(bundle)).includes(readJson("dev/accounts.json").password)) {
    faults.push("contains the demo password");
  }
  if (byteCount > MAX_BUNDLE_BYTES) faults.push(`has ${byteCount} bytes, over ${MAX_BUNDLE_BYTES}`);
  return faults.map((fault) => `The ${platform} bundle ${fault}`);
}

execFileSync("npx", ["expo", "export", "--source-maps", "--output-dir", OUTPUT_DIRECTORY], {
  stdio: "inherit",
});

const { fileMetadata } = readJson(resolveOutput("metadata.json"));
const faults = ["ios", "android"].flatMap((platform) =>
  checkBundle(platform, fileMetadata[platform]),
);
if (faults.length > 0) {
  console.error(faults.join("\n"));
  process.exitCode = 1;
}
