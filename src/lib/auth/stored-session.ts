import { type Session, useSessionStore } from "@/lib/auth/session-store";
import { parseRecord, serializeRecord } from "@/lib/storage/record-format";
import { reportStorageFull } from "@/lib/storage/storage-errors";
import { getServices } from "@/services/provider";

const FORMAT_VERSION = 1;

export const restoreSession = async (): Promise<void> => {
  // Android cannot decrypt a session that was restored from another device's backup.
  const text = await getServices()
    .tokenStorage.read()
    .catch(() => null);
  const record = parseRecord<Omit<Session, "instance">>(FORMAT_VERSION, text);
  const session = record.status === "valid" ? { ...record.value, instance: Symbol() } : null;
  useSessionStore.setState({ session, hasExpired: false });
};

/** Stores the session before any request uses it: first use revokes the previous refresh token. */
export const saveSession = async ({ instance, ...session }: Session): Promise<void> => {
  await getServices()
    .tokenStorage.write(serializeRecord(FORMAT_VERSION, session))
    .catch(reportStorageFull);
};

export const clearSession = async ({ hasExpired }: { hasExpired: boolean }): Promise<void> => {
  useSessionStore.setState({ session: null, hasExpired });
  await getServices().tokenStorage.remove();
};
