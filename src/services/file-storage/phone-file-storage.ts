import { Directory, File, Paths } from "expo-file-system";
import type { FileStorage } from "@/services/file-storage/types";

export const createPhoneFileStorage = (root: "cache" | "document"): FileStorage => {
  const getFile = (path: string) => new File(Paths[root], path);

  const prepareFile = (path: string) => {
    const file = getFile(path);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    return file;
  };

  return {
    getUri: async (path) => {
      const file = getFile(path);
      return file.exists ? file.uri : null;
    },
    write: async (path, content) => prepareFile(path).write(content),
    copy: async (sourceUri, path) => {
      await new File(sourceUri).copy(prepareFile(path), { overwrite: true });
      return getFile(path).size;
    },
    getFormPart: async (path) => {
      const { uri, name, type } = getFile(path);
      // React Native's FormData streams a file from this descriptor, which the DOM types lack.
      return { uri, name, type } as unknown as Blob;
    },
    remove: async (path) => {
      const file = getFile(path);
      if (file.exists) file.delete();
    },
    removeDirectory: async (path) => {
      const directory = new Directory(Paths[root], path);
      if (directory.exists) directory.delete();
    },
  };
};
