import { create } from "zustand";
import { isNotFoundError } from "@/lib/api/errors";
import { getMuralOptions } from "@/lib/api/generated/@tanstack/react-query.gen";
import type { MuralSummary } from "@/lib/api/generated/types.gen";
import { subscribeToUserChange } from "@/lib/auth/session-store";
import { queryClient } from "@/lib/cache/query-client";
import { i18n } from "@/lib/i18n/i18n";
import { draftRecord, type RouteDraft } from "@/pages/route/draft/route-draft";
import { createStopFromMural } from "@/pages/route/draft/stop-conversion";
import { findAdditionError } from "@/pages/route/draft/stop-rules";
import { playHaptic } from "@/shared/ui/haptics/haptics";
import { showValidationError } from "@/shared/ui/toast/error-toast";

/** Only a `new` route's draft is stored. A `walk` is a generated one, on its way to be a route. */
export type DraftMode = "new" | "edit" | "walk";

export type DraftSession = { draft: RouteDraft; mode: DraftMode; isDirty: boolean };

/** The route that the builder's screens work on. */
export const useDraftStore = create<{ session: DraftSession | null }>(() => ({ session: null }));

subscribeToUserChange(() => useDraftStore.setState({ session: null }));

const getStops = () => useDraftStore.getState().session?.draft.stops ?? [];

export const openDraft = (draft: RouteDraft, mode: DraftMode): void =>
  useDraftStore.setState({ session: { draft, mode, isDirty: false } });

export const updateDraft = (changes: Partial<RouteDraft>): void => {
  const { session } = useDraftStore.getState();
  if (!session) return;
  const draft = { ...session.draft, ...changes };
  useDraftStore.setState({ session: { ...session, draft, isDirty: true } });
  if (session.mode === "new") void draftRecord.write(draft);
};

export const removeStop = (muralId: string): void =>
  updateDraft({ stops: getStops().filter(({ id }) => id !== muralId) });

/** Puts the stops in the order of `muralIds`. */
export const sortStops = (muralIds: string[]): void =>
  updateDraft({
    stops: [...getStops()].sort((a, b) => muralIds.indexOf(a.id) - muralIds.indexOf(b.id)),
  });

export const moveStop = (fromIndex: number, toIndex: number): void => {
  const stops = [...getStops()];
  stops.splice(toIndex, 0, ...stops.splice(fromIndex, 1));
  updateDraft({ stops });
};

/** Loads a stop's current visibility and neighbourhood, and removes a stop that no longer exists. */
export const refreshStop = async ({ id, title, published_at }: MuralSummary): Promise<void> => {
  const getIsInDraft = () => getStops().some((stop) => stop.id === id);
  try {
    const mural = await queryClient.fetchQuery(getMuralOptions({ path: { mural_id: id } }));
    const stops = getStops().map((stop) => (stop.id === id ? createStopFromMural(mural) : stop));
    if (getIsInDraft()) updateDraft({ stops });
  } catch (error) {
    // A mural that waits in the outbox is not on the server yet.
    if (!isNotFoundError(error) || published_at === null || !getIsInDraft()) return;
    removeStop(id);
    showValidationError(i18n.t("route.builder.stopUnavailable", { title }));
  }
};

/** Appends `stop`, or shows why it cannot. Returns whether it did. */
export const addStop = (stop: MuralSummary): boolean => {
  const errorMessage = findAdditionError(getStops(), stop.id);
  if (errorMessage) {
    showValidationError(errorMessage);
    return false;
  }
  playHaptic("selection");
  updateDraft({ stops: [...getStops(), stop] });
  return true;
};
