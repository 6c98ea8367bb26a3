import { getMuralQueryKey } from "@/lib/api/generated/@tanstack/react-query.gen";
import { deleteMural } from "@/lib/api/generated/sdk.gen";
import { queryClient } from "@/lib/cache/query-client";
import { invalidateOperations, removeFromCachedLists } from "@/lib/cache/update-cache";
import type { OutboxAction } from "@/lib/outbox/outbox-types";

type DeleteMuralPayload = { muralId: string; title: string };

export const deleteMuralAction: OutboxAction<DeleteMuralPayload> = {
  name: "delete_mural",
  kind: "update",
  getEntityKey: ({ muralId }) => `mural:${muralId}`,
  send: ({ muralId }) => deleteMural({ path: { mural_id: muralId } }),
  onSuccess: (_response, { muralId }) => {
    void queryClient.resetQueries({ queryKey: getMuralQueryKey({ path: { mural_id: muralId } }) });
    removeFromCachedLists(muralId);
    invalidateOperations(
      "getMural",
      "getProfile",
      "getRoute",
      "listFeed",
      "listMuralPins",
      "listOwnRoutes",
      "listRoutes",
      "listProfileRoutes",
    );
  },
  describe: ({ title }, t) => ({ label: t("upload.actions.delete"), subject: title }),
};
