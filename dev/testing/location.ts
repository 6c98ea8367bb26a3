import * as Location from "expo-location";
import type { Coordinates } from "@/lib/geo/coordinates";
import { useLastAreaStore } from "@/lib/geo/last-area-store";
import { useLocationStore } from "@/lib/geo/user-location";

/** Grants the location permission at `position`, or denies it for `null`, as every test starts. */
export const setDevicePosition = (position: Coordinates | null): void => {
  const permission = {
    granted: !!position,
    status: position ? "granted" : "denied",
  } as Location.LocationPermissionResponse;
  const fix = {
    coords: { latitude: position?.lat, longitude: position?.lng },
  } as Location.LocationObject;
  const mocks = jest.mocked(Location);

  mocks.getForegroundPermissionsAsync.mockResolvedValue(permission);
  mocks.requestForegroundPermissionsAsync.mockResolvedValue(permission);
  mocks.getLastKnownPositionAsync.mockResolvedValue(fix);
  mocks.getCurrentPositionAsync.mockResolvedValue(fix);
  mocks.watchPositionAsync.mockResolvedValue({ remove: jest.fn() });
  for (const [, reportFix] of mocks.watchPositionAsync.mock.calls) reportFix(fix);
};

export const setDeviceHeading = (trueHeading: number, magHeading = trueHeading): void => {
  for (const [reportHeading] of jest.mocked(Location.watchHeadingAsync).mock.calls) {
    reportHeading({ trueHeading, magHeading, accuracy: 3 });
  }
};

export const resetLocation = (): void => {
  setDevicePosition(null);
  useLastAreaStore.setState({ area: null, visibleArea: null });
  useLocationStore.setState(useLocationStore.getInitialState());
};
