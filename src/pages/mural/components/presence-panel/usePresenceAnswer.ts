import RotateCw from "lucide-react-native/icons/rotate-cw";
import Undo2 from "lucide-react-native/icons/undo-2";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { MuralDetail, SightingState } from "@/lib/api/generated/types.gen";
import { requireAccount } from "@/lib/auth/guest-prompt";
import { useSighting } from "@/lib/outbox/sightings";
import { showActionMenu } from "@/shared/ui/dialog/action-menu";
import { confirmAction } from "@/shared/ui/dialog/confirm-action";
import { playHaptic } from "@/shared/ui/haptics/haptics";

export const usePresenceAnswer = (mural: MuralDetail) => {
  const { t } = useTranslation();
  const { state, isPending, setState } = useSighting(mural);
  const [hasAnswered, setHasAnswered] = useState(false);

  const sendAnswer = (answer: SightingState | null) => {
    playHaptic(answer === "seen" ? "success" : "selection");
    setHasAnswered(true);
    setState(answer);
  };
  const confirmGone = async () => {
    const isConfirmed = await confirmAction({
      title: t("mural.presence.goneTitle"),
      message: t("mural.presence.goneMessage"),
      confirmLabel: t("mural.presence.goneConfirm"),
    });
    if (isConfirmed) sendAnswer("gone");
  };
  // An old answer no longer counts towards the quorum, so the user can repeat it.
  const reviewAnswer = () =>
    showActionMenu({
      actions: [
        { label: t("mural.presence.repeat"), icon: RotateCw, onPress: () => sendAnswer(state) },
        { label: t("mural.presence.withdraw"), icon: Undo2, onPress: () => sendAnswer(null) },
      ],
    });

  const chooseState = (answer: SightingState) => {
    if (answer === state) reviewAnswer();
    else if (answer === "gone") requireAccount(confirmGone);
    else sendAnswer(answer);
  };

  const selectMessage = () => {
    if (isPending) return t("offline.status.queued");
    if (!hasAnswered) return undefined;
    if (state === "gone" && !mural.is_gone) return t("mural.presence.awaitingGone");
    return state === "seen" && mural.is_gone ? t("mural.presence.awaitingReturn") : undefined;
  };

  return { state, message: selectMessage(), chooseState };
};
