import { spawnSync } from "node:child_process";
import type { ConcurrentlyCommandInput } from "concurrently";

type Environment = Record<string, string>;

const POETRY_RUN = "poetry -C server run";

const exitWithMessage = (message: string): never => {
  console.error(message);
  process.exit(1);
};

const getIsCommandSuccessful = (command: string) =>
  spawnSync(command, { shell: true, stdio: "ignore" }).status === 0;

/** Checks the prerequisites, then creates, migrates and seeds the database. Exits on failure. */
export const prepareServer = (env: Environment) => {
  if (!getIsCommandSuccessful("poetry --version")) exitWithMessage("Poetry is not installed.");
  if (!getIsCommandSuccessful(`${POETRY_RUN} python -c "import django"`)) {
    exitWithMessage("The server's packages are not installed: run `poetry -C server install`.");
  }
  const { status } = spawnSync(`${POETRY_RUN} python -m dev.prepare`, {
    shell: true,
    stdio: "inherit",
    env: { ...process.env, ...env },
  });
  if (status !== 0) process.exit(1);
};

export const buildServerCommand = (
  name: string,
  command: string,
  env: Environment,
): ConcurrentlyCommandInput => ({
  name,
  command: `${POETRY_RUN} ${command}`,
  env: { PYTHONUNBUFFERED: "1", ...env },
});

// The thread pool starts faster than forked processes, and works on every operating system.
export const WORKER_COMMAND =
  "celery --quiet -A config worker --pool threads --concurrency 4 --without-mingle --without-gossip";
