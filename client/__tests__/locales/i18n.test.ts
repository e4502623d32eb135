import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { ENGLISH_RESOURCES, i18n } from "../../locales/i18n";

const CLIENT_DIRECTORY = path.resolve(__dirname, "../..");
const NAMESPACES = Object.keys(ENGLISH_RESOURCES);

function listKeys(resource: object, prefix = ""): string[] {
  return Object.entries(resource).flatMap(([key, value]) =>
    typeof value === "string" ? [prefix + key] : listKeys(value, `${prefix}${key}.`),
  );
}

const DEFINED_KEYS = Object.entries(ENGLISH_RESOURCES).flatMap(([namespace, resource]) =>
  listKeys(resource, `${namespace}:`),
);

function listMatches(source: string, pattern: RegExp) {
  return Array.from(source.matchAll(pattern), (match) => match[1]!);
}

/** The literal keys passed to `t`, each resolved against the namespaces and prefixes of its file. */
function listKeyUsages() {
  return readdirSync(CLIENT_DIRECTORY, { recursive: true, encoding: "utf8" })
    .filter((file) => /\.tsx?$/.test(file) && !file.startsWith("__tests__"))
    .flatMap((file) => {
      const source = readFileSync(path.join(CLIENT_DIRECTORY, file), "utf8");
      const namespaces = listMatches(
        source,
        /(?:useTranslation\(|TFunction<|getFixedT\(null, )\[?"(\w+)"/g,
      );
      const prefixes = listMatches(source, /(?:keyPrefix: |getFixedT\(null, "\w+", )"([\w.]+)"/g);
      return listMatches(source, /\bt\(\s*"([^"]+)"/g).map((key) => {
        const candidateKeys = [key, ...prefixes.map((prefix) => `${prefix}.${key}`)];
        return {
          file,
          key,
          exists: i18n.exists(candidateKeys, { ns: ["common", ...namespaces], count: 2 }),
        };
      });
    });
}

test("every literal key in the source exists", () => {
  const usages = listKeyUsages();
  expect(usages.length).toBeGreaterThan(0);
  expect(usages.filter(({ exists }) => !exists)).toEqual([]);
});

test("every resource file is registered as a namespace", () => {
  const files = readdirSync(path.join(CLIENT_DIRECTORY, "locales/en"));
  expect(files.map((file) => path.basename(file, ".json")).sort()).toEqual([...NAMESPACES].sort());
});

test("every singular form has a plural form", () => {
  const expectedKeys = DEFINED_KEYS.filter((key) => key.endsWith("_one")).map((key) =>
    key.replace(/_one$/, "_other"),
  );
  expect(DEFINED_KEYS).toEqual(expect.arrayContaining(expectedKeys));
});

test("interpolated values are inserted unchanged", () => {
  expect(i18n.t("controls.increase", { label: "O'Neill & <b> $t(loading)" })).toBe(
    "Increase O'Neill & <b> $t(loading)",
  );
});
