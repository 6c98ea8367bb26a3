import { useQuery } from "@tanstack/react-query";
import { isNotFoundError } from "@/lib/api/errors";
import { getMuralOptions } from "@/lib/api/generated/@tanstack/react-query.gen";
import type { MuralDetail } from "@/lib/api/generated/types.gen";
import { findMuralPreview } from "@/lib/cache/mural-preview";
import { removeCreditAction } from "@/lib/outbox/actions/remove-credit-action";
import { applyMuralEdits, useIsMuralDeleted, usePendingMuralEdits } from "@/lib/outbox/mural-edits";
import type { PendingWrite } from "@/lib/outbox/outbox-store";
import { usePendingMurals } from "@/lib/outbox/pending-murals";
import { usePendingPayload } from "@/lib/outbox/usePendingWrites";

export type MuralState = {
  mural: MuralDetail;
  /**
   * - `outbox`: not on the server yet.
   * - `list`: a cached list row, without description, tags or comments.
   * - `detail`: the complete response.
   */
  source: "outbox" | "list" | "detail";
  /** The unsent creation or edits of the mural. */
  writes: PendingWrite[];
};

const UNCREDITED_VALUES = {
  artist: null,
  artist_name: "",
  more_by_artist: [],
  can_remove_credit: false,
} satisfies Partial<MuralDetail>;

/** The best available copy of a mural, with the viewer's unsent changes applied. */
export const useMural = (muralId: string) => {
  const [pending] = usePendingMurals(muralId);
  const edits = usePendingMuralEdits(muralId);
  const isCreditRemoved =
    usePendingPayload(removeCreditAction, (payload) => payload.muralId === muralId) !== undefined;
  const isDeleted = useIsMuralDeleted(muralId);
  const query = useQuery({
    ...getMuralOptions({ path: { mural_id: muralId } }),
    enabled: !pending && !isDeleted,
  });

  const selectState = (): MuralState | undefined => {
    if (pending) return { mural: pending.mural, source: "outbox", writes: [pending.write] };
    if (isDeleted || isNotFoundError(query.error)) return undefined;
    const fetchedMural = query.data ?? findMuralPreview(muralId);
    if (!fetchedMural) return undefined;
    return {
      mural: { ...applyMuralEdits(fetchedMural, edits), ...(isCreditRemoved && UNCREDITED_VALUES) },
      source: query.data ? "detail" : "list",
      writes: edits,
    };
  };

  return { state: selectState(), isDeleted, query };
};
