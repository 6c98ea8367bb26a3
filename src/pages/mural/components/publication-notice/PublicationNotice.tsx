import ImageUp from "lucide-react-native/icons/image-up";
import Pencil from "lucide-react-native/icons/pencil";
import { useTranslation } from "react-i18next";
import { Notice } from "@/pages/mural/components/notice/Notice";
import type { MuralState } from "@/pages/mural/hooks/useMural";
import { WriteStatus } from "@/shared/offline/write-status/WriteStatus";

/** The progress of a mural, or of its edits, that others cannot see yet. */
export const PublicationNotice = ({ mural, writes }: Pick<MuralState, "mural" | "writes">) => {
  const { t } = useTranslation();
  const statuses = writes.map((write) => <WriteStatus key={write.id} write={write} />);

  if (mural.published_at === null) {
    return (
      <Notice
        icon={ImageUp}
        title={t("mural.notices.unpublished")}
        message={t("mural.notices.unpublishedMessage")}
      >
        {statuses}
      </Notice>
    );
  }
  return writes.length > 0 ? (
    <Notice icon={Pencil} title={t("mural.notices.edited")}>
      {statuses}
    </Notice>
  ) : null;
};
