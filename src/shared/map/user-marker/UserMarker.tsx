import { toLngLat } from "@/lib/geo/coordinates";
import { useLocationStore } from "@/lib/geo/user-location";
import { MapSource } from "@/shared/map/map-source/MapSource";
import { useTheme } from "@/theme/useTheme";

/** The user's position, once `useUserLocation` has one. A layer, so that it never takes a pin's press. */
export const UserMarker = () => {
  const { colors } = useTheme();
  const position = useLocationStore((state) => state.position);
  if (!position) return null;

  return (
    <MapSource
      id="user"
      data={{ type: "Point", coordinates: toLngLat(position) }}
      layers={[
        {
          id: "user-halo",
          type: "circle",
          paint: {
            // Wider than a stop's badge, which covers the dot when the user stands at that stop.
            "circle-radius": 26,
            "circle-color": colors.userPosition,
            "circle-opacity": 0.25,
          },
        },
        {
          id: "user-dot",
          type: "circle",
          paint: {
            "circle-radius": 6.5,
            "circle-color": colors.userPosition,
            "circle-stroke-width": 3,
            "circle-stroke-color": colors.onScrim,
          },
        },
      ]}
    />
  );
};
