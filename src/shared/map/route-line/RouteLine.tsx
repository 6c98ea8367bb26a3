import { type Coordinates, toLngLat } from "@/lib/geo/coordinates";
import { MapSource } from "@/shared/map/map-source/MapSource";
import { useTheme } from "@/theme/useTheme";

type RouteLineProps = {
  /** Unique within its map. */
  id: string;
  points: Coordinates[];
  /** Dashes the line: its segments are straight estimates. */
  isApproximate?: boolean;
  /** Greys the line: it has been walked. */
  isMuted?: boolean;
};

const LINE_LAYOUT = { "line-cap": "round", "line-join": "round" } as const;

export const RouteLine = ({ id, points, isApproximate, isMuted }: RouteLineProps) => {
  const { colors } = useTheme();
  if (points.length < 2) return null;

  return (
    <MapSource
      // A native layer keeps a paint property that its props no longer have.
      key={String(isApproximate)}
      id={id}
      data={{ type: "LineString", coordinates: points.map(toLngLat) }}
      layers={[
        {
          id: `${id}-casing`,
          type: "line",
          layout: LINE_LAYOUT,
          paint: { "line-color": colors.background, "line-width": 8 },
        },
        {
          id: `${id}-line`,
          type: "line",
          layout: LINE_LAYOUT,
          paint: {
            "line-color": isMuted ? colors.inputBorder : colors.routeText,
            "line-width": 4,
            ...(isApproximate && { "line-dasharray": [0.5, 2] }),
          },
        },
      ]}
    />
  );
};
