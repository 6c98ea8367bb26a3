import { watchHeadingAsync } from "expo-location";
import type { Compass } from "@/services/compass/types";

/** Needs the location permission. Android serves one watcher at a time. */
export const phoneCompass: Compass = {
  watchHeading: (listener) => {
    const subscription = watchHeadingAsync(({ trueHeading, magHeading }) =>
      // `trueHeading` is -1 until the system has a position to correct the declination with.
      listener(trueHeading < 0 ? magHeading : trueHeading),
    ).catch(() => null);
    return () => void subscription.then((watcher) => watcher?.remove());
  },
};
