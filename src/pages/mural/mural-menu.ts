import { router } from "expo-router";
import Flag from "lucide-react-native/icons/flag";
import Link from "lucide-react-native/icons/link";
import Pencil from "lucide-react-native/icons/pencil";
import Trash2 from "lucide-react-native/icons/trash-2";
import UserX from "lucide-react-native/icons/user-x";
import { getApiUrl } from "@/lib/api/api-url";
import type { MuralDetail } from "@/lib/api/generated/types.gen";
import { i18n } from "@/lib/i18n/i18n";
import { removeCreditAction } from "@/lib/outbox/actions/remove-credit-action";
import { enqueueMuralDeletion } from "@/lib/outbox/mural-edits";
import { enqueueAndReport } from "@/lib/outbox/outbox";
import { openReport } from "@/shared/reports/open-report";
import { showActionMenu } from "@/shared/ui/dialog/action-menu";
import { confirmAction } from "@/shared/ui/dialog/confirm-action";
import { goBack } from "@/shared/ui/header/go-back";
import { copyLink, showShareMenu } from "@/shared/ui/share-menu/share-menu";
import { showErrorToast } from "@/shared/ui/toast/error-toast";
import { showToast } from "@/shared/ui/toast/toast-store";

const getMuralUrl = (mural: MuralDetail) => getApiUrl(`/m/${mural.id}`);

/** Nobody else can open the link of a private, hidden or unpublished mural. */
export const getIsShareable = (mural: MuralDetail): boolean =>
  mural.visibility !== "private" && mural.status === "active" && mural.published_at !== null;

export const shareMural = (mural: MuralDetail): Promise<void> =>
  showShareMenu({ title: mural.title, url: getMuralUrl(mural) });

const confirmDeletion = async (mural: MuralDetail) => {
  const isConfirmed = await confirmAction({
    title: i18n.t("mural.deletion.title"),
    message: i18n.t("mural.deletion.message", { title: mural.title }),
    confirmLabel: i18n.t("common.delete"),
    isDestructive: true,
  });
  if (!isConfirmed) return;
  try {
    await enqueueMuralDeletion(mural);
    goBack();
    showToast(i18n.t("mural.deletion.done"));
  } catch (error) {
    showErrorToast(error);
  }
};

const confirmCreditRemoval = async ({ id, title }: MuralDetail) => {
  const isConfirmed = await confirmAction({
    title: i18n.t("mural.removeCredit.title"),
    message: i18n.t("mural.removeCredit.message", { title }),
    confirmLabel: i18n.t("notification.removeCredit"),
    isDestructive: true,
  });
  if (isConfirmed) enqueueAndReport(removeCreditAction, { muralId: id, title });
};

export const showMuralMenu = (mural: MuralDetail): Promise<void> =>
  showActionMenu({
    title: mural.title,
    actions: [
      mural.can_edit && {
        label: i18n.t("common.edit"),
        icon: Pencil,
        onPress: () => router.push(`/m/${mural.id}/edit`),
      },
      getIsShareable(mural) && {
        label: i18n.t("common.copyLink"),
        icon: Link,
        onPress: () => copyLink(getMuralUrl(mural)),
      },
      mural.can_remove_credit && {
        label: i18n.t("notification.removeCredit"),
        icon: UserX,
        onPress: () => confirmCreditRemoval(mural),
      },
      mural.can_report && {
        label: i18n.t("common.report"),
        icon: Flag,
        onPress: () => openReport("mural", mural.id),
      },
      mural.can_delete && {
        label: i18n.t("common.delete"),
        icon: Trash2,
        isDestructive: true,
        onPress: () => confirmDeletion(mural),
      },
    ],
  });
