import { readdirSync } from "node:fs";
import path from "node:path";
import { OUTBOX_ACTIONS } from "@/lib/outbox/action-registry";

const ACTIONS_DIRECTORY = path.join(__dirname, "actions");

const isAction = (value: unknown): value is { name: string } =>
  typeof value === "object" && value !== null && "getEntityKey" in value;

it("lists every action once, or its writes would not be sent after a restart", () => {
  const definedNames = readdirSync(ACTIONS_DIRECTORY)
    .filter((fileName) => !fileName.includes(".test."))
    .flatMap((fileName) =>
      Object.values(jest.requireActual(path.join(ACTIONS_DIRECTORY, fileName))),
    )
    .filter(isAction)
    .map(({ name }) => name);

  expect(OUTBOX_ACTIONS.map(({ name }) => name).sort()).toEqual([...new Set(definedNames)].sort());
  expect(new Set(definedNames).size).toBe(definedNames.length);
});
