import { execFileSync } from "node:child_process";
import path from "node:path";
import { Platform } from "react-native";

const listLinkedModules = (projectDirectory: string): string[] => {
  const output = execFileSync(
    process.execPath,
    [
      require.resolve("expo/bin/autolinking"),
      "resolve",
      "--platform",
      Platform.OS === "ios" ? "apple" : "android",
      "--json",
    ],
    { cwd: projectDirectory, encoding: "utf8" },
  );
  return JSON.parse(output).modules.map(({ packageName }: { packageName: string }) => packageName);
};

// `searchPaths` in dev/package.json misses a module that npm nests inside another package.
// If this fails, add that package to the dependencies there.
it("links every Expo module of the release build into the development build", () => {
  const releaseModules = listLinkedModules(path.dirname(__dirname));

  expect(listLinkedModules(__dirname)).toEqual(expect.arrayContaining(releaseModules));
});
