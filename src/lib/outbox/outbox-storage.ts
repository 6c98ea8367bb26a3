import AsyncStorage from "@react-native-async-storage/async-storage";
import { getUserFilePath, getUserStorageKey, listStorageKeys } from "@/lib/auth/user-data";
import type { OutboxItem } from "@/lib/outbox/outbox-types";
import { parseRecord, serializeRecord } from "@/lib/storage/record-format";
import { reportStorageError } from "@/lib/storage/storage-errors";
import { getServices } from "@/services/provider";

const FORMAT_VERSION = 1;

type ItemIdentity = Pick<OutboxItem, "id" | "userId">;

const getItemKey = ({ id, userId }: ItemIdentity) => getUserStorageKey(userId, `outbox:${id}`);

export const getItemFilePath = ({ id, userId }: ItemIdentity, fileName: string): string =>
  getUserFilePath(userId, `outbox/${id}/${fileName}`);

export const writeItem = (item: OutboxItem): Promise<void> =>
  AsyncStorage.setItem(getItemKey(item), serializeRecord(FORMAT_VERSION, item));

export const copyItemFiles = async (item: OutboxItem, files: Record<string, string>) => {
  for (const [fileName, sourceUri] of Object.entries(files)) {
    await getServices().documentFiles.copy(sourceUri, getItemFilePath(item, fileName));
  }
};

export const deleteItem = async (item: ItemIdentity): Promise<void> => {
  await AsyncStorage.removeItem(getItemKey(item));
  await getServices().documentFiles.removeDirectory(getItemFilePath(item, ""));
};

const readItem = async (identity: ItemIdentity): Promise<OutboxItem[]> => {
  const key = getItemKey(identity);
  const record = parseRecord<OutboxItem>(FORMAT_VERSION, await AsyncStorage.getItem(key));
  if (record.status === "valid") return [record.value];
  reportStorageError("unreadable_write");
  // An item in another format is kept for a release that can read it.
  if (record.status === "corrupt") await deleteItem(identity);
  return [];
};

/** Reads each item separately, so that an unreadable one does not affect the others. */
export const readItems = async (userId: string): Promise<OutboxItem[]> => {
  const prefix = getItemKey({ userId, id: "" });
  const keys = await listStorageKeys(prefix);
  const items = await Promise.all(
    keys.map((key) =>
      readItem({ userId, id: key.slice(prefix.length) }).catch(() => {
        reportStorageError("unreadable_write");
        return [];
      }),
    ),
  );
  return items.flat().sort((first, second) => first.createdAt - second.createdAt);
};
