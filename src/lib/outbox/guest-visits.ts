import AsyncStorage from "@react-native-async-storage/async-storage";
import { getUserStorageKey } from "@/lib/auth/user-data";
import { type SightingPayload, sightingAction } from "@/lib/outbox/actions/sighting-action";
import { enqueueWrite } from "@/lib/outbox/outbox";
import { parseRecord, serializeRecord } from "@/lib/storage/record-format";
import { reportStorageFull } from "@/lib/storage/storage-errors";

const RECORD_VERSION = 1;
const KEY_PREFIX = getUserStorageKey("guest", "visit:");

/** A guest has no outbox, so a walk's visit is stored here until someone signs in. */
export const storeGuestVisit = ({ id, title }: { id: string; title: string }): Promise<void> => {
  const payload: SightingPayload = { muralId: id, title, state: "seen", reportedAt: Date.now() };
  return AsyncStorage.setItem(KEY_PREFIX + id, serializeRecord(RECORD_VERSION, payload)).catch(
    reportStorageFull,
  );
};

export const removeGuestVisit = (muralId: string): Promise<void> =>
  AsyncStorage.removeItem(KEY_PREFIX + muralId).catch(reportStorageFull);

/** Moves the guest's visits to the signed-in user's outbox. Rejects if the storage fails. */
export const enqueueGuestVisits = async (): Promise<void> => {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  for (const key of keys) {
    const record = parseRecord<SightingPayload>(RECORD_VERSION, await AsyncStorage.getItem(key));
    if (record.status === "valid") await enqueueWrite(sightingAction, record.value);
    await AsyncStorage.removeItem(key);
  }
};
