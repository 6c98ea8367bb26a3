import AsyncStorage from "@react-native-async-storage/async-storage";
import { getUserId } from "@/lib/auth/session-store";
import { getUserStorageKey } from "@/lib/auth/user-data";
import { parseRecord, serializeRecord } from "@/lib/storage/record-format";
import { reportStorageError, reportStorageFull } from "@/lib/storage/storage-errors";

/** One versioned value in AsyncStorage, for the current user or guest. Neither call rejects. */
export type StoredRecord<Value> = {
  name: string;
  read: () => Promise<Value | null>;
  /** `null` removes the record. */
  write: (value: Value | null) => Promise<void>;
};

const GUEST_ID = "guest";

const getKey = (name: string) => getUserStorageKey(getUserId() ?? GUEST_ID, name);

/** Moves the guest's record `name` to the signed-in user, so that a walk survives sign-in. */
const migrateGuestRecord = async (name: string): Promise<void> => {
  const guestKey = getUserStorageKey(GUEST_ID, name);
  const text = getUserId() && (await AsyncStorage.getItem(guestKey));
  if (!text) return;
  await AsyncStorage.setItem(getKey(name), text);
  await AsyncStorage.removeItem(guestKey);
};

export const defineRecord = <Value>(name: string, version: number): StoredRecord<Value> => ({
  name,
  read: async () => {
    await migrateGuestRecord(name).catch(reportStorageFull);
    const text = await AsyncStorage.getItem(getKey(name)).catch(() => "");
    if (text === null) return null;
    const record = parseRecord<Value>(version, text);
    if (record.status === "corrupt") reportStorageError("unreadable_record");
    return record.status === "valid" ? record.value : null;
  },
  write: (value) =>
    (value === null
      ? AsyncStorage.removeItem(getKey(name))
      : AsyncStorage.setItem(getKey(name), serializeRecord(version, value))
    ).catch(reportStorageFull),
});
