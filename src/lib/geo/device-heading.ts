import { create } from "zustand";
import { getServices } from "@/services/provider";

/** Degrees clockwise from north, or null while no compass reports. */
export const useHeadingStore = create<{ heading: number | null }>(() => ({ heading: null }));

/** Keeps the store's heading current until the returned function is called. */
export const watchDeviceHeading = (): (() => void) => {
  const stopWatching = getServices().compass.watchHeading((heading) =>
    useHeadingStore.setState({ heading }),
  );
  return () => {
    stopWatching();
    useHeadingStore.setState({ heading: null });
  };
};
