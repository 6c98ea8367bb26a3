import { OfflineManager, type OfflinePack } from "@maplibre/maplibre-react-native";
import type { OfflineMaps } from "@/services/offline-maps/types";

const ZOOM_RANGE = { minZoom: 11, maxZoom: 15 };

const findPack = async (name: string) =>
  (await OfflineManager.getPacks()).find((pack) => pack.metadata.name === name);

const describePack = async (pack: OfflinePack) => {
  const { state, completedResourceSize } = await pack.status();
  return {
    name: String(pack.metadata.name),
    byteCount: completedResourceSize,
    isComplete: state === "complete",
  };
};

export const mapLibreOfflineMaps: OfflineMaps = {
  download: async ({ name, styleUrl, bounds }) => {
    const existing = await findPack(name);
    if (existing && (await describePack(existing)).isComplete) return;

    await new Promise<void>((resolve, reject) => {
      const handleProgress = (_: OfflinePack, { state }: { state: string }) => {
        if (state === "complete") resolve();
      };
      const handleError = (_: OfflinePack, { message }: { message: string }) =>
        reject(new Error(`Download of map pack ${name} failed: ${message}`));

      const options = { mapStyle: styleUrl, bounds, ...ZOOM_RANGE, metadata: { name } };
      const started = existing
        ? OfflineManager.addListener(existing.id, handleProgress, handleError).then(() =>
            existing.resume(),
          )
        : OfflineManager.createPack(options, handleProgress, handleError);
      started.catch(reject);
    });
  },
  list: async () => Promise.all((await OfflineManager.getPacks()).map(describePack)),
  remove: async (name) => {
    const pack = await findPack(name);
    if (pack) await OfflineManager.deletePack(pack.id);
  },
};
