export type StorageEntry = readonly [key: string, value: string | null];

/** Key-value storage for cached reads, which exceed AsyncStorage's 6 MB limit on Android. */
export type RecordStorage = {
  readByPrefix: (prefix: string) => Promise<readonly StorageEntry[]>;
  write: (key: string, value: string) => Promise<void>;
  remove: (key: string) => Promise<void>;
  clear: () => Promise<void>;
};
