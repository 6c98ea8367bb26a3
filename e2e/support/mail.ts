import { existsSync, readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { expect } from "@playwright/test";
import { simpleParser } from "mailparser";
import { MAIL_DIRECTORY } from "./environment";

const findLatestMail = (email: string) =>
  (existsSync(MAIL_DIRECTORY) ? readdirSync(MAIL_DIRECTORY) : [])
    .sort()
    .map((name) => readFileSync(path.join(MAIL_DIRECTORY, name), "utf8"))
    .findLast((source) => source.includes(email));

/** Waits for the sign-in mail that the worker sends to `email`. */
export const readSignInMail = async (email: string) => {
  await expect.poll(() => findLatestMail(email)).toBeDefined();
  const { text = "" } = await simpleParser(findLatestMail(email) ?? "");
  const link = text.match(/http\S+#token=\S+/)?.[0];
  const code = text.match(/: (\d{6})$/m)?.[1];
  if (!link || !code) throw new Error(`The mail to ${email} lacks a link or a code: ${text}`);
  return { link, code };
};
