import { randomUUID } from "node:crypto";
import { createReport } from "@/lib/api/generated/sdk.gen";
import type { CreateReportRequest } from "@/lib/api/generated/types.gen";
import { createAccount } from "./accounts";

export const MODERATOR_EMAIL = "moderator@example.com";

/** Reports an item as a new user. */
export const sendReport = async (report: Omit<CreateReportRequest, "id">) => {
  const { client } = await createAccount();
  await createReport({ client, body: { id: randomUUID(), ...report } });
};
