import Ban from "lucide-react-native/icons/ban";
import Flag from "lucide-react-native/icons/flag";
import UserMinus from "lucide-react-native/icons/user-minus";
import { getApiUrl } from "@/lib/api/api-url";
import type { Profile, UserSummary } from "@/lib/api/generated/types.gen";
import { requireAccount } from "@/lib/auth/guest-prompt";
import { i18n } from "@/lib/i18n/i18n";
import { removeFollowerAction } from "@/lib/outbox/actions/relationship-actions";
import { enqueueAndReport } from "@/lib/outbox/outbox";
import { confirmBlock } from "@/shared/relationships/confirm-block";
import { openReport } from "@/shared/reports/open-report";
import { showActionMenu } from "@/shared/ui/dialog/action-menu";
import { confirmAction } from "@/shared/ui/dialog/confirm-action";
import { goBack } from "@/shared/ui/header/go-back";
import { showShareMenu } from "@/shared/ui/share-menu/share-menu";

export const shareProfile = (user: UserSummary): Promise<void> =>
  showShareMenu({ title: user.display_name, url: getApiUrl(`/u/${user.handle}`) });

export const confirmRemoveFollower = async ({ id, display_name: name }: UserSummary) => {
  const isConfirmed = await confirmAction({
    title: i18n.t("profile.removeFollower.title", { name }),
    message: i18n.t("profile.removeFollower.message"),
    confirmLabel: i18n.t("profile.removeFollower.label"),
    isDestructive: true,
  });
  if (isConfirmed) enqueueAndReport(removeFollowerAction, { userId: id, name });
};

export const showProfileMenu = ({ user, follows_viewer: isFollower }: Profile): Promise<void> => {
  const blockAndLeave = async () => (await confirmBlock(user)) && goBack();

  return showActionMenu({
    title: `@${user.handle}`,
    actions: [
      isFollower && {
        label: i18n.t("profile.removeFollower.label"),
        icon: UserMinus,
        onPress: () => confirmRemoveFollower(user),
      },
      {
        label: i18n.t("common.report"),
        icon: Flag,
        onPress: () => openReport("user", user.id),
      },
      {
        label: i18n.t("profile.block.label"),
        icon: Ban,
        isDestructive: true,
        onPress: () => requireAccount(blockAndLeave),
      },
    ],
  });
};
