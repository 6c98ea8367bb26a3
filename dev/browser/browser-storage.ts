import { openDB } from "idb";
import type { FileStorage } from "@/services/file-storage/types";
import type { RecordStorage } from "@/services/record-storage/types";
import type { TokenStorage } from "@/services/token-storage/types";

const SESSION_KEY = "session";
const STORE_NAMES = ["records", "cache", "document"];

const database = openDB("murada", 1, {
  upgrade: (created) => {
    for (const name of STORE_NAMES) created.createObjectStore(name);
  },
});

const getPrefixRange = (prefix: string) => IDBKeyRange.bound(prefix, `${prefix}\uffff`);

export const browserTokenStorage: TokenStorage = {
  read: async () => localStorage.getItem(SESSION_KEY),
  write: async (value) => localStorage.setItem(SESSION_KEY, value),
  remove: async () => localStorage.removeItem(SESSION_KEY),
};

export const browserRecordStorage: RecordStorage = {
  readByPrefix: async (prefix) => (await database).getAll("records", getPrefixRange(prefix)),
  write: async (key, value) => {
    await (await database).put("records", [key, value], key);
  },
  remove: async (key) => (await database).delete("records", key),
  clear: async () => (await database).clear("records"),
};

export const createBrowserFileStorage = (root: "cache" | "document"): FileStorage => {
  const objectUrls = new Map<string, string>();

  const readBlob = async (path: string): Promise<Blob | undefined> =>
    (await database).get(root, path);

  const writeBlob = async (path: string, blob: Blob) => {
    objectUrls.delete(path);
    await (await database).put(root, blob, path);
  };

  return {
    getUri: async (path) => {
      const blob = await readBlob(path);
      if (!blob) return null;
      const url = objectUrls.get(path) ?? URL.createObjectURL(blob);
      objectUrls.set(path, url);
      return url;
    },
    write: (path, content) => writeBlob(path, new Blob([content], { type: "image/jpeg" })),
    copy: async (sourceUri, path) => {
      const blob = await (await fetch(sourceUri)).blob();
      await writeBlob(path, blob);
      return blob.size;
    },
    getFormPart: async (path) => {
      const blob = await readBlob(path);
      if (!blob) throw new Error(`File ${path} does not exist.`);
      return new File([blob], path.split("/").at(-1) ?? path, { type: blob.type });
    },
    remove: async (path) => (await database).delete(root, path),
    removeDirectory: async (path) =>
      (await database).delete(root, getPrefixRange(path.replace(/\/?$/, "/"))),
  };
};
