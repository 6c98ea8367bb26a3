import { setStringAsync } from "expo-clipboard";
import Link from "lucide-react-native/icons/link";
import Share2 from "lucide-react-native/icons/share-2";
import { i18n } from "@/lib/i18n/i18n";
import { getServices } from "@/services/provider";
import type { SharedLink } from "@/services/share-sheet/types";
import { type MenuAction, showActionMenu } from "@/shared/ui/dialog/action-menu";
import { showToast } from "@/shared/ui/toast/toast-store";

export const copyLink = async (url: string): Promise<void> => {
  await setStringAsync(url);
  showToast(i18n.t("common.linkCopied"), { tone: "success" });
};

/** Offers the system share sheet and Copy link, followed by `extraActions`. */
export const showShareMenu = (link: SharedLink, extraActions: MenuAction[] = []): Promise<void> =>
  showActionMenu({
    title: link.title,
    actions: [
      {
        label: i18n.t("common.shareLink"),
        icon: Share2,
        onPress: () => getServices().shareSheet.shareLink(link),
      },
      { label: i18n.t("common.copyLink"), icon: Link, onPress: () => copyLink(link.url) },
      ...extraActions,
    ],
  });
