// `npm run dev`: prepares the database, then runs Daphne, Celery and Expo until one of them stops.
import { mkdirSync } from "node:fs";
import concurrently from "concurrently";
import { buildServerCommand, prepareServer, WORKER_COMMAND } from "./server";

// The test logins need no password, so the server stays on loopback unless API_HOST says otherwise.
const { API_HOST = "127.0.0.1", API_PORT = "8000", EXPO_PORT = "8081" } = process.env;

const serverEnv = {
  DJANGO_SETTINGS_MODULE: "config.settings.development",
  API_PORT,
  PREVIEW_URL: `http://localhost:${EXPO_PORT}`,
};

prepareServer(serverEnv);
mkdirSync("server/var", { recursive: true });
console.log(`Open the browser preview at ${serverEnv.PREVIEW_URL}. Ctrl-C stops everything.`);

const { result } = concurrently(
  [
    buildServerCommand("api", `python manage.py runserver ${API_HOST}:${API_PORT}`, serverEnv),
    buildServerCommand("worker", WORKER_COMMAND, serverEnv),
    buildServerCommand("beat", "celery --quiet -A config beat --schedule var/beat", serverEnv),
    {
      name: "expo",
      command: `expo start dev --port ${EXPO_PORT}`,
      // Without the first two variables, Expo needs a network to start.
      env: { EXPO_OFFLINE: "1", EXPO_UNSTABLE_HEADLESS: "1", EXPO_PUBLIC_API_PORT: API_PORT },
    },
  ],
  { killOthersOn: ["failure", "success"], successCondition: "first", prefixColors: "auto" },
);

result.catch(() => {
  process.exitCode = 1;
});
