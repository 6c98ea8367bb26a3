import Archive from "lucide-react-native/icons/archive";
import ImageOff from "lucide-react-native/icons/image-off";
import Lock from "lucide-react-native/icons/lock";
import ShieldAlert from "lucide-react-native/icons/shield-alert";
import Users from "lucide-react-native/icons/users";
import { useTranslation } from "react-i18next";
import type { MuralDetail } from "@/lib/api/generated/types.gen";
import { Notice } from "@/pages/mural/components/notice/Notice";

const audienceIcons = { followers: Users, private: Lock };

/** What sets this mural apart from an active, public one. */
export const MuralNotices = ({ mural }: { mural: MuralDetail }) => {
  const { t } = useTranslation();
  const hasFailedPhoto = mural.photos.some((photo) => photo.upload_state === "failed");

  return (
    <>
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
