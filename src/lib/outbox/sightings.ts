import type { MuralDetail, SightingState } from "@/lib/api/generated/types.gen";
import { requireAccount } from "@/lib/auth/guest-prompt";
import { sightingAction } from "@/lib/outbox/actions/sighting-action";
import { enqueueAndReport } from "@/lib/outbox/outbox";
import { usePendingPayload } from "@/lib/outbox/usePendingWrites";

type SightedMural = Pick<MuralDetail, "id" | "title" | "is_seen"> &
  Partial<Pick<MuralDetail, "sighting_state">>;

/** Needs a session. A `state` of null withdraws the sighting. */
export const enqueueSighting = ({ id, title }: SightedMural, state: SightingState | null): void =>
  enqueueAndReport(sightingAction, { muralId: id, title, state, reportedAt: Date.now() });

/** The user's sighting of a mural, with any unsent change applied. `setState` prompts a guest. */
export const useSighting = (mural: SightedMural) => {
  const pending = usePendingPayload(sightingAction, ({ muralId }) => muralId === mural.id);
  // Reporting a mural as gone leaves it in the seen log.
  const keepsSeenState = !pending || pending.state === "gone";

  return {
    state: pending ? pending.state : (mural.sighting_state ?? null),
    isSeen: keepsSeenState ? mural.is_seen : pending.state === "seen",
    isPending: pending !== undefined,
    setState: (state: SightingState | null) => requireAccount(() => enqueueSighting(mural, state)),
  };
};
