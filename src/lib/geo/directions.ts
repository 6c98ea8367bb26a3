import { openURL } from "expo-linking";
import { Platform } from "react-native";
import type { Coordinates } from "@/lib/geo/coordinates";

/** Opens walking directions to `destination` in the phone's maps app. */
export const openDirections = async ({ lat, lng }: Coordinates): Promise<void> => {
  await openURL(
    Platform.OS === "ios"
      ? `https://maps.apple.com/?daddr=${lat},${lng}&dirflg=w`
      : `https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}&travelmode=walking`,
  );
};
