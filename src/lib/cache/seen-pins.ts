import type { PinFeature } from "@/lib/api/generated/types.gen";
import { queryClient } from "@/lib/cache/query-client";
import { getOperationName } from "@/lib/cache/update-cache";
import { type Bounds, isInBounds } from "@/lib/geo/coordinates";

// A viewport rarely repeats, so its pins are regrouped into the cells of a fixed grid. A cell is
// a query-cache entry shaped like a page, which is stored, patched and evicted like any other.
type Cell = { results: (PinFeature & { id: string })[] };

const SEEN_PINS_KEY = "seenPins";

const CELL_SIZE_DEGREES = 0.02;

const getPosition = ({ geometry }: PinFeature) => {
  const [lng = 0, lat = 0] = geometry.coordinates;
  return { lat, lng };
};

const getCellName = (pin: PinFeature) =>
  pin.geometry.coordinates.map((degrees) => Math.floor(degrees / CELL_SIZE_DEGREES)).join(",");

const listPins = (): Cell["results"] =>
  queryClient
    .getQueriesData<Cell>({
      predicate: ({ queryKey }) => getOperationName(queryKey) === SEEN_PINS_KEY,
    })
    .flatMap(([, cell]) => cell?.results ?? []);

export const listSeenPins = (bounds: Bounds): PinFeature[] =>
  listPins().filter((pin) => isInBounds(getPosition(pin), bounds));

/**
 * Stores the pins among `features`. Pass `completeBounds` if they are all the murals of an area:
 * its other stored pins have then been deleted or hidden.
 */
export const storeSeenPins = (features: readonly PinFeature[], completeBounds?: Bounds): void => {
  const freshPins = features.flatMap((feature) =>
    feature.properties.id ? [{ ...feature, id: feature.properties.id }] : [],
  );
  const freshIds = new Set(freshPins.map(({ id }) => id));
  const getIsOutdated = (pin: Cell["results"][number]) =>
    freshIds.has(pin.id) || (completeBounds && isInBounds(getPosition(pin), completeBounds));

  const affectedPins = [...freshPins, ...listPins().filter(getIsOutdated)];
  for (const cellName of new Set(affectedPins.map(getCellName))) {
    queryClient.setQueryData<Cell>([SEEN_PINS_KEY, cellName], (cell) => ({
      results: [
        ...(cell?.results ?? []).filter((pin) => !getIsOutdated(pin)),
        ...freshPins.filter((pin) => getCellName(pin) === cellName),
      ],
    }));
  }
};
