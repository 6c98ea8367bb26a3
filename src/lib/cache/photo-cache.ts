import { client } from "@/lib/api/generated/client.gen";
import { queueDownload } from "@/lib/cache/download-queue";
import { createRecordTable, getIsExpired } from "@/lib/cache/record-table";
import { reportStorageFull } from "@/lib/storage/storage-errors";
import { getServices } from "@/services/provider";

export const PHOTO_CACHE_LIMIT_BYTES = 300_000_000;

/** In the order in which the cache trims them. */
const PHOTO_TIERS = ["full", "thumbnail", "saved_route"] as const;
export type PhotoTier = (typeof PHOTO_TIERS)[number];

type PhotoRecord = { path: string; byteCount: number; tier: PhotoTier; usedAt: number };

const DIRECTORY = "photos";
const FULL_SIZE_TIMEOUT_MS = 60_000;
const USE_RESOLUTION_MS = 60_000;

const photoTable = createRecordTable<PhotoRecord>("photo", 1);

let records = new Map<string, PhotoRecord>();
const fileUris = new Map<string, string>();
const downloads = new Map<string, Promise<string>>();

const getFilePath = (url: string) => `${DIRECTORY}/${url.replace(/[^\w.-]/g, "_")}`;

const getTierIndex = (tier: PhotoTier) => PHOTO_TIERS.indexOf(tier);

const saveRecord = (url: string, record: PhotoRecord): Promise<void> => {
  records.set(url, record);
  return photoTable.write(url, record);
};

export const getPhotoCacheBytes = (): number =>
  [...records.values()].reduce((total, { byteCount }) => total + byteCount, 0);

export const getIsPhotoCached = (url: string): boolean => records.has(url);

/** The file of a photo already loaded since launch, so that a recycled row shows it at once. */
export const getLoadedPhotoUri = (url: string): string | undefined => fileUris.get(url);

export const evictPhoto = async (url: string): Promise<void> => {
  const record = records.get(url);
  if (!record) return;
  records.delete(url);
  fileUris.delete(url);
  await getServices().cacheFiles.remove(record.path).catch(reportStorageFull);
  await photoTable.remove(url);
};

const trimToFit = async (incomingBytes: number): Promise<void> => {
  let excessBytes = getPhotoCacheBytes() + incomingBytes - PHOTO_CACHE_LIMIT_BYTES;
  if (excessBytes <= 0) return;
  const candidates = [...records].sort(
    ([, a], [, b]) => getTierIndex(a.tier) - getTierIndex(b.tier) || a.usedAt - b.usedAt,
  );
  const evictions = [];
  for (const [url, { byteCount }] of candidates) {
    if (excessBytes <= 0) break;
    excessBytes -= byteCount;
    evictions.push(evictPhoto(url));
  }
  await Promise.all(evictions);
};

const findFileUri = async (url: string): Promise<string | null> => {
  const record = records.get(url);
  const uri = record ? await getServices().cacheFiles.getUri(record.path) : null;
  if (uri) fileUris.set(url, uri);
  // The system may purge the cache directory at any time.
  else await evictPhoto(url);
  return uri;
};

const addRecord = async (url: string, byteCount: number, tier: PhotoTier): Promise<void> => {
  const record = { path: getFilePath(url), byteCount, tier, usedAt: Date.now() };
  await Promise.all([trimToFit(byteCount), saveRecord(url, record)]);
};

/** Stores a local file as the content of `url`. */
export const addLocalPhoto = (url: string, sourceUri: string, tier: PhotoTier): Promise<void> =>
  getServices()
    .cacheFiles.copy(sourceUri, getFilePath(url))
    .then((byteCount) => addRecord(url, byteCount, tier), reportStorageFull);

const downloadPhoto = async (url: string, tier: PhotoTier): Promise<string> => {
  const { origin, pathname, search } = new URL(url);
  const { data } = await client.get<{ 200: ArrayBuffer }, unknown, true>({
    baseURL: origin,
    url: pathname + search,
    responseType: "arraybuffer",
    timeout: tier === "full" ? FULL_SIZE_TIMEOUT_MS : client.getConfig().timeout,
  });
  await getServices()
    .cacheFiles.write(getFilePath(url), new Uint8Array(data))
    .then(() => addRecord(url, data.byteLength, tier), reportStorageFull);
  // On a full disk, the image component loads a public photo from its URL.
  return (await findFileUri(url)) ?? url;
};

const markUsed = (url: string, requestedTier: PhotoTier): void => {
  const record = records.get(url);
  if (!record) return;
  const isPromoted = getTierIndex(requestedTier) > getTierIndex(record.tier);
  if (!isPromoted && Date.now() - record.usedAt < USE_RESOLUTION_MS) return;
  const tier = isPromoted ? requestedTier : record.tier;
  void saveRecord(url, { ...record, tier, usedAt: Date.now() });
};

/** Returns the URI of the cached file, after downloading it with the user's token if needed. */
export const loadPhoto = async (url: string, tier: PhotoTier): Promise<string> => {
  let uri = await findFileUri(url);
  if (!uri) {
    const download =
      downloads.get(url) ??
      queueDownload(() => downloadPhoto(url, tier)).finally(() => downloads.delete(url));
    downloads.set(url, download);
    uri = await download;
  }
  markUsed(url, tier);
  return uri;
};

export const restorePhotoCache = async (): Promise<void> => {
  records = await photoTable.readAll();
  fileUris.clear();
  downloads.clear();
  for (const [url, record] of records) if (getIsExpired(record)) void evictPhoto(url);
};

/** Removes the files. The caller clears the records with the rest of the record storage. */
export const clearPhotoCache = async (): Promise<void> => {
  records.clear();
  fileUris.clear();
  await getServices().cacheFiles.removeDirectory(DIRECTORY);
};
