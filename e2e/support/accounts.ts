import { randomUUID } from "node:crypto";
import axios from "axios";
import { type Client, createClient } from "@/lib/api/generated/client";
import { getMe, updateMe } from "@/lib/api/generated/sdk.gen";
import type { Me, UpdateMeData } from "@/lib/api/generated/types.gen";
import { API_URL } from "./environment";

/** A signed-in user. Pass `client` to a generated API function to call it as that user. */
export type Account = { me: Me; client: Client; access: string; refresh: string };

export const createEmail = () => `${randomUUID()}@example.com`;

/** Starts a session through the test login, which creates the user if needed. */
export const startSession = async (email: string): Promise<Account> => {
  const { data: tokens } = await axios.post(`${API_URL}/dev/sessions`, { email });
  const headers = { Authorization: `Bearer ${tokens.access}` };
  const client = createClient({ baseURL: API_URL, headers, throwOnError: true });
  const { data: me } = await getMe({ client });
  return { me, client, access: tokens.access, refresh: tokens.refresh };
};

export const createAccount = async (settings: UpdateMeData["body"] = {}): Promise<Account> => {
  const account = await startSession(createEmail());
  const { data: me } = await updateMe({ client: account.client, body: settings });
  return { ...account, me };
};
