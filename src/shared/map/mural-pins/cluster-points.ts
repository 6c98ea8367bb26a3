import { isInBounds } from "@/lib/geo/coordinates";
import type { MapRegion } from "@/shared/map/camera";
import type { MuralCell } from "@/shared/map/mural-pins/mural-pin";
import {
  CLUSTER_MAX_ZOOM,
  CLUSTER_MIN_POINTS,
  getClusterRadius,
} from "@/shared/map/mural-pins/select-photo-pins";
import { projectPosition } from "@/shared/map/projection";

/**
 * Groups the `points` in view as a clustered source does. Each cluster lies at its first point.
 * `singlePoints` are the murals outside any cluster.
 */
export const clusterPoints = <Point extends MuralCell>(points: Point[], region: MapRegion) => {
  const radius = Math.floor(region.zoom) > CLUSTER_MAX_ZOOM ? 0 : getClusterRadius(region.zoom);
  const groups: { x: number; y: number; cell: MuralCell; members: Point[] }[] = [];

  for (const point of points.filter((candidate) => isInBounds(candidate, region.bounds))) {
    const { x, y } = projectPosition(point, region);
    const group = groups.find((other) => Math.hypot(other.x - x, other.y - y) < radius);
    if (group) {
      group.members.push(point);
      group.cell.muralCount += point.muralCount;
    } else {
      const { lat, lng, muralCount } = point;
      groups.push({ x, y, cell: { lat, lng, muralCount }, members: [point] });
    }
  }

  const clusters = groups.filter(
    ({ cell, members }) =>
      cell.muralCount >= CLUSTER_MIN_POINTS || cell.muralCount > members.length,
  );
  const clusteredPoints = new Set(clusters.flatMap(({ members }) => members));
  return {
    clusters: clusters.map(({ cell }) => cell),
    singlePoints: points.filter((point) => point.muralCount === 1 && !clusteredPoints.has(point)),
  };
};
