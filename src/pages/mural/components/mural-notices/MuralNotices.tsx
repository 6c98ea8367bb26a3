import Archive from "lucide-react-native/icons/archive";
import ImageOff from "lucide-react-native/icons/image-off";
import ImageUp from "lucide-react-native/icons/image-up";
import Lock from "lucide-react-native/icons/lock";
import Pencil from "lucide-react-native/icons/pencil";
import ShieldAlert from "lucide-react-native/icons/shield-alert";
import Users from "lucide-react-native/icons/users";
import { useTranslation } from "react-i18next";
import { Notice } from "@/pages/mural/components/notice/Notice";
import type { MuralState } from "@/pages/mural/hooks/useMural";
import { WriteStatus } from "@/shared/offline/write-status/WriteStatus";

const audienceIcons = { followers: Users, private: Lock };

/** What sets this mural apart from a published, public one. */
export const MuralNotices = ({ mural, writes }: Pick<MuralState, "mural" | "writes">) => {
  const { t } = useTranslation();
  const isUnpublished = mural.published_at === null;
  const hasFailedPhoto = mural.photos.some((photo) => photo.upload_state === "failed");
  const statuses = writes.map((write) => <WriteStatus key={write.id} write={write} />);

  return (
    <>
      {isUnpublished && (
        <Notice
          icon={ImageUp}
          title={t("mural.notices.unpublished")}
          message={t("mural.notices.unpublishedMessage")}
        >
          {statuses}
        </Notice>
      )}
      {!isUnpublished && writes.length > 0 && (
        <Notice icon={Pencil} title={t("mural.notices.edited")}>
          {statuses}
        </Notice>
      )}
      {hasFailedPhoto && (
        <Notice
          icon={ImageOff}
          iconColor="error"
          title={t("mural.notices.failedPhoto")}
          message={t("mural.notices.failedPhotoMessage")}
        />
      )}
      {mural.status === "hidden" && (
        <Notice
          icon={ShieldAlert}
          iconColor="warning"
          title={t("common.muralStatus.underReview")}
          message={t("mural.notices.underReviewMessage")}
        />
      )}
      {mural.is_gone && (
        <Notice
          icon={Archive}
          title={t("mural.notices.archive")}
          message={t("mural.notices.archiveMessage")}
        />
      )}
      {mural.visibility !== "public" && (
        <Notice
          icon={audienceIcons[mural.visibility]}
          title={t(`mural.notices.${mural.visibility}`)}
        />
      )}
    </>
  );
};
