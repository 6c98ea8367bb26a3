import { getDataFakes, restartDataLayer, setConnection } from "@dev/testing/data-layer";
import AsyncStorage from "@react-native-async-storage/async-storage";

/** What a release left on a phone. Each value is stored as its JSON text. */
type ReleaseSnapshot = {
  session: object;
  asyncStorage: Record<string, object>;
  records: Record<string, object>;
  documentFiles: string[];
  cacheFiles: string[];
};

/** Writes `snapshot` to the device's storage, and launches the data layer offline. */
export const launchFromSnapshot = async (snapshot: ReleaseSnapshot): Promise<void> => {
  const { tokenStorage, recordStorage, documentFiles, cacheFiles } = getDataFakes();
  await tokenStorage.write(JSON.stringify(snapshot.session));
  for (const [key, value] of Object.entries(snapshot.asyncStorage)) {
    await AsyncStorage.setItem(key, JSON.stringify(value));
  }
  for (const [key, value] of Object.entries(snapshot.records)) {
    await recordStorage.write(key, JSON.stringify(value));
  }
  for (const path of snapshot.documentFiles) documentFiles.paths.add(path);
  for (const path of snapshot.cacheFiles) cacheFiles.paths.add(path);
  await setConnection({ isOnline: false });
  await restartDataLayer();
};
