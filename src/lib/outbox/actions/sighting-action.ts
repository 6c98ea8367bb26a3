import { deleteSighting, setSighting } from "@/lib/api/generated/sdk.gen";
import type { MuralPresence, SightingState } from "@/lib/api/generated/types.gen";
import { invalidateOperations, patchCachedEntity } from "@/lib/cache/update-cache";
import type { OutboxAction } from "@/lib/outbox/outbox-types";

/** A `state` of null withdraws the user's sighting. */
type SightingPayload = { muralId: string; title: string; state: SightingState | null };

export const sightingAction: OutboxAction<SightingPayload, MuralPresence> = {
  name: "sighting",
  kind: "toggle",
  getEntityKey: ({ muralId }) => `sighting:${muralId}`,
  getDependencyKeys: ({ muralId }) => [`mural:${muralId}`],
  send: async ({ muralId, state }, { id }) => {
    const path = { mural_id: muralId };
    const request = state ? setSighting({ path, body: { id, state } }) : deleteSighting({ path });
    return (await request).data;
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
