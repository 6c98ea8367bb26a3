// The server that Playwright tests: a new database with the sample data, Daphne and a Celery worker.
import concurrently from "concurrently";
import { API_PORT, APP_URL } from "../e2e/support/environment";
import { buildServerCommand, prepareServer, WORKER_COMMAND } from "./server";

const serverEnv = { DJANGO_SETTINGS_MODULE: "config.settings.e2e", API_PORT, PREVIEW_URL: APP_URL };

prepareServer(serverEnv);

const { result } = concurrently(
  [
    buildServerCommand("api", `daphne -v 0 -p ${API_PORT} config.asgi:application`, serverEnv),
    buildServerCommand("worker", WORKER_COMMAND, serverEnv),
  ],
  { killOthersOn: ["failure", "success"] },
);

result.catch(() => {
  process.exitCode = 1;
});
