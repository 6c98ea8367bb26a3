import AsyncStorage from "@react-native-async-storage/async-storage";
import { getServices } from "@/services/provider";

/** Builds an AsyncStorage key that sign-out removes. */
export const getUserStorageKey = (userId: string, name: string): string => `user:${userId}:${name}`;

/** Builds a path in `documentFiles` or `cacheFiles` that sign-out removes. */
export const getUserFilePath = (userId: string, name: string): string => `users/${userId}/${name}`;

export const listStorageKeys = async (prefix: string): Promise<string[]> =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));

export const removeUserData = async (userId: string): Promise<void> => {
  await AsyncStorage.multiRemove(await listStorageKeys(getUserStorageKey(userId, "")));
  await getServices().documentFiles.removeDirectory(getUserFilePath(userId, ""));
  await getServices().cacheFiles.removeDirectory(getUserFilePath(userId, ""));
};
