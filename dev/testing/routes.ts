import { buildMuralSummary } from "@dev/testing/factories";
import type { MuralSummary } from "@/lib/api/generated/types.gen";

const DEGREES_PER_500_METERS = 0.0044966;

/** Murals 500 m apart, on a line due north. */
export const buildStops = <const Titles extends string[]>(...titles: Titles) =>
  titles.map((title, index) =>
    buildMuralSummary({ title, lat: 41.4 + index * DEGREES_PER_500_METERS, lng: 2.19 }),
  ) as { [Index in keyof Titles]: MuralSummary };
