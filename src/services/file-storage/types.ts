/** Files under one root. Paths are relative, because an iOS update moves the root. */
export type FileStorage = {
  /** Returns a URI that an image can load, or null if the file does not exist. */
  getUri: (path: string) => Promise<string | null>;
  write: (path: string, content: Uint8Array<ArrayBuffer>) => Promise<void>;
  /** Returns the size of the copy in bytes. */
  copy: (sourceUri: string, path: string) => Promise<number>;
  /** Returns the file in the form that `FormData.append` accepts. */
  getFormPart: (path: string) => Promise<Blob>;
  remove: (path: string) => Promise<void>;
  removeDirectory: (path: string) => Promise<void>;
};
