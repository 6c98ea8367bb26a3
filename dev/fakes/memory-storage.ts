import type { FileStorage } from "@/services/file-storage/types";
import type { RecordStorage } from "@/services/record-storage/types";
import type { TokenStorage } from "@/services/token-storage/types";

export const createMemoryTokenStorage = (): TokenStorage => {
  let storedValue: string | null = null;
  return {
    read: async () => storedValue,
    write: async (value) => {
      storedValue = value;
    },
    remove: async () => {
      storedValue = null;
    },
  };
};

export const createMemoryRecordStorage = (): RecordStorage => {
  const records = new Map<string, string>();
  return {
    readByPrefix: async (prefix) => [...records].filter(([key]) => key.startsWith(prefix)),
    write: async (key, value) => void records.set(key, value),
    remove: async (key) => void records.delete(key),
    clear: async () => records.clear(),
  };
};

/** Tracks paths without content. A test changes `rootUri` to simulate an app update. */
export const createMemoryFileStorage = (rootUri: string) => {
  const paths = new Set<string>();
  const storage: FileStorage & { rootUri: string; paths: Set<string> } = {
    rootUri,
    paths,
    getUri: async (path) => (paths.has(path) ? `${storage.rootUri}/${path}` : null),
    write: async (path) => void paths.add(path),
    copy: async (_sourceUri, path) => {
      paths.add(path);
      return 1;
    },
    getFormPart: async (path) => {
      const uri = await storage.getUri(path);
      if (!uri) throw new Error(`File ${path} does not exist.`);
      return { uri, name: path.split("/").at(-1), type: "image/jpeg" } as unknown as Blob;
    },
    remove: async (path) => void paths.delete(path),
    removeDirectory: async (directory) => {
      for (const path of paths) if (path.startsWith(directory)) paths.delete(path);
    },
  };
  return storage;
};
