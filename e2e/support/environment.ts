import path from "node:path";

export const API_PORT = process.env.E2E_API_PORT ?? "8001";
export const APP_PORT = process.env.E2E_APP_PORT ?? "8082";
export const API_URL = `http://localhost:${API_PORT}`;
export const APP_URL = `http://localhost:${APP_PORT}`;

export const ROOT_DIRECTORY = path.resolve(__dirname, "../..");
export const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, "e2e/output");
export const MAIL_DIRECTORY = path.join(ROOT_DIRECTORY, "server/var/e2e/mail");
