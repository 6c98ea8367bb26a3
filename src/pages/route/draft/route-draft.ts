import { createId } from "@/lib/api/create-id";
import type { MuralSummary, RouteDetail } from "@/lib/api/generated/types.gen";
import type { RouteFields } from "@/lib/outbox/actions/route-actions";
import { defineRecord } from "@/pages/route/storage/stored-record";

/** The server's limits. */
export const ROUTE_LIMITS = {
  stopCount: 30,
  titleLength: 80,
  descriptionLength: 1000,
  tagCount: 10,
  tagLength: 60,
};

const DEFAULT_TAG_COUNT = 3;

export type RouteFormValues = Omit<RouteFields, "tags"> & {
  /** Null until the user changes them: the tags then follow the stops' neighbourhoods. */
  tags: string[] | null;
  /** Typed and not yet confirmed. It is saved with `tags`. */
  tagText: string;
};

export type RouteDraft = { id: string; stops: MuralSummary[]; values: RouteFormValues };

export const draftRecord = defineRecord<RouteDraft>("route-draft", 1);

export const createDraft = (stops: MuralSummary[] = [], title = ""): RouteDraft => ({
  id: createId(),
  stops,
  values: { title, description: "", theme: "other", visibility: "public", tags: null, tagText: "" },
});

export const createDraftFromRoute = (route: RouteDetail): RouteDraft => {
  const { id, stops, title, description, theme, visibility } = route;
  const tags = route.tags.map(({ name }) => name);
  return { id, stops, values: { title, description, theme, visibility, tags, tagText: "" } };
};

export const getHasContent = ({ stops, values }: RouteDraft): boolean =>
  stops.length > 0 || values.title !== "" || values.description !== "";

/** The neighbourhoods of `stops`, the one with the most stops first. */
export const listNeighbourhoods = (stops: MuralSummary[]): string[] => {
  const names = stops.flatMap(({ neighbourhood }) => neighbourhood || []);
  const countStops = (name: string) => names.filter((other) => other === name).length;
  return [...new Set(names)].sort((first, second) => countStops(second) - countStops(first));
};

export const listNeighbourhoodTags = (stops: MuralSummary[]): string[] =>
  listNeighbourhoods(stops).map((name) => name.toLowerCase().slice(0, ROUTE_LIMITS.tagLength));

export const resolveTags = (tags: string[] | null, stops: MuralSummary[]): string[] =>
  tags ?? listNeighbourhoodTags(stops).slice(0, DEFAULT_TAG_COUNT);
