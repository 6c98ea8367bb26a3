import { parseRecord, serializeRecord } from "@/lib/storage/record-format";
import { reportStorageError, reportStorageFull } from "@/lib/storage/storage-errors";
import { getServices } from "@/services/provider";

const RETENTION_MS = 30 * 24 * 60 * 60 * 1000;

export type CacheRecord = { usedAt: number };

export const getIsExpired = ({ usedAt }: CacheRecord): boolean =>
  Date.now() - usedAt > RETENTION_MS;

/**
 * A named group of cached records, one a key. Its methods never reject, because the app works
 * without its cache. Raising `version` drops the records that earlier releases stored.
 */
export const createRecordTable = <Value extends CacheRecord>(name: string, version: number) => {
  const prefix = `${name}:`;

  const write = (id: string, value: Value): Promise<void> =>
    getServices()
      .recordStorage.write(prefix + id, serializeRecord(version, value))
      .catch(reportStorageFull);

  const remove = (id: string): Promise<void> =>
    getServices()
      .recordStorage.remove(prefix + id)
      .catch(reportStorageFull);

  const readAll = async (): Promise<Map<string, Value>> => {
    const values = new Map<string, Value>();
    const entries = await getServices()
      .recordStorage.readByPrefix(prefix)
      .catch(() => reportStorageError("unreadable_record"));

    for (const [key, text] of entries ?? []) {
      const id = key.slice(prefix.length);
      const record = parseRecord<Value>(version, text);
      if (record.status === "valid" && Number.isFinite(record.value.usedAt)) {
        values.set(id, record.value);
      } else {
        void remove(id);
        if (record.status !== "outdated") reportStorageError("unreadable_record");
      }
    }
    return values;
  };

  return { write, remove, readAll };
};
