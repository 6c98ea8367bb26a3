import type { Coordinates } from "@/lib/geo/coordinates";

/** What the list of each search tab receives. `query` is trimmed, and may be empty. */
export type ResultsProps = { query: string; origin: Coordinates; onClearQuery: () => void };
