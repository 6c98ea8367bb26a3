import type { Leg, MuralSummary } from "@/lib/api/generated/types.gen";
import type { Coordinates } from "@/lib/geo/coordinates";
import type { WalkingLine } from "@/lib/geo/walking-line";

/** A route, or a generated walk: that has an `origin`, and a first leg from there. */
export type Walk = WalkingLine & {
  id: string;
  title: string;
  stops: MuralSummary[];
  origin?: Coordinates;
};

/** The leg that ends at a stop. `stops.length` gives the last leg of a loop. */
export const getArrivalLeg = ({ legs, origin }: Walk, stopIndex: number): Leg | undefined =>
  legs[origin ? stopIndex : stopIndex - 1];
