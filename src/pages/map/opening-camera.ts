import { getMeOptions } from "@/lib/api/generated/@tanstack/react-query.gen";
import { getUserId } from "@/lib/auth/session-store";
import { queryClient } from "@/lib/cache/query-client";
import { DEFAULT_AREA, useLastAreaStore } from "@/lib/geo/last-area-store";
import { resolveWithin } from "@/lib/geo/resolve-within";
import {
  refreshUserLocation,
  requestUserPosition,
  useLocationStore,
} from "@/lib/geo/user-location";
import { type MapCamera, ZOOM } from "@/shared/map/camera";

/** How long the map waits for a first fix or for the account before it opens elsewhere. */
const LOOKUP_TIMEOUT_MS = 1500;

const findUserArea = async () => {
  await refreshUserLocation();
  const { permission, position } = useLocationStore.getState();
  const center =
    position ??
    (permission === "granted"
      ? await resolveWithin(requestUserPosition(), LOOKUP_TIMEOUT_MS)
      : null);
  return center && { center, zoom: ZOOM.neighbourhood };
};

const findLastArea = async () => {
  if (!useLastAreaStore.persist.hasHydrated()) await useLastAreaStore.persist.rehydrate();
  return useLastAreaStore.getState().area;
};

const findHomeArea = async () => {
  const me = getUserId()
    ? await resolveWithin(queryClient.ensureQueryData(getMeOptions()), LOOKUP_TIMEOUT_MS)
    : null;
  if (me?.home_lat == null || me.home_lng === null) return null;
  return { center: { lat: me.home_lat, lng: me.home_lng }, zoom: ZOOM.city };
};

/** The first of: the user's position, the last viewed area, the home city and the default city. */
export const findOpeningCamera = async (): Promise<MapCamera> =>
  (await findUserArea()) ?? (await findLastArea()) ?? (await findHomeArea()) ?? DEFAULT_AREA;
