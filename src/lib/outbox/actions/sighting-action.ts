import { deleteSighting, setSighting } from "@/lib/api/generated/sdk.gen";
import type { MuralPresence, SightingState } from "@/lib/api/generated/types.gen";
import { invalidateOperations, patchCachedEntity } from "@/lib/cache/update-cache";
import type { OutboxAction } from "@/lib/outbox/outbox-types";

/** A `state` of null withdraws the user's sighting. */
export type SightingPayload = {
  muralId: string;
  title: string;
  state: SightingState | null;
  reportedAt: number;
};

export const sightingAction: OutboxAction<SightingPayload, MuralPresence> = {
  name: "sighting",
  kind: "toggle",
  getEntityKey: ({ muralId }) => `sighting:${muralId}`,
  getDependencyKeys: ({ muralId }) => [`mural:${muralId}`],
  send: async ({ muralId, state, reportedAt }, { id }) => {
    const path = { mural_id: muralId };
    if (!state) return (await deleteSighting({ path })).data;
    // Unlike a timestamp, an age is right on a device whose clock is wrong.
    const age_s = Math.max(0, Math.floor((Date.now() - reportedAt) / 1000));
    return (await setSighting({ path, body: { id, state, age_s } })).data;
  },
  onSuccess: (presence, { muralId }) => {
    patchCachedEntity(muralId, presence);
    invalidateOperations("listSeenMurals", "listMuralPins", "getProfile");
  },
  describe: ({ title, state }, t) => ({
    label: t(`walk.sighting.${state ?? "withdrawn"}`),
    subject: title,
  }),
};
