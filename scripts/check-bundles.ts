// Exports the iOS and Android bundles, and fails if one holds development code or is too large.
import { execSync } from "node:child_process";
import { readdirSync, readFileSync, statSync } from "node:fs";
import path from "node:path";

const MAX_EXPORT_BYTES = 8_000_000;
const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|e2e)\/|node_modules\/(maplibre-gl|react-native-web)\//;

const listFiles = (directory: string) =>
  readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name));

const listSources = (sourceMapPath: string): string[] =>
  JSON.parse(readFileSync(sourceMapPath, "utf8")).sources;

const checkBundle = (platform: "ios" | "android") => {
  const outputDirectory = path.join("dist", platform);
  execSync(`expo export --platform ${platform} --source-maps --output-dir ${outputDirectory}`);

  const files = listFiles(outputDirectory);
  const sources = files.filter((file) => file.endsWith(".map")).flatMap(listSources);
  if (sources.length === 0) throw new Error(`The ${platform} export has no source map.`);
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle holds development code: ${developmentSources}`);
  }

  const byteCount = files
    .filter((file) => !file.endsWith(".map"))
    .reduce((total, file) => total + statSync(file).size, 0);
  console.log(`${platform}: ${sources.length} modules, ${(byteCount / 1e6).toFixed(2)} MB`);
  if (byteCount > MAX_EXPORT_BYTES) {
    throw new Error(`The ${platform} export has ${byteCount} bytes, over ${MAX_EXPORT_BYTES}.`);
  }
};

checkBundle("android");
checkBundle("ios");
