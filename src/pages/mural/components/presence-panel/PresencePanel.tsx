import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleQuestionMark from "lucide-react-native/icons/circle-question-mark";
import CircleX from "lucide-react-native/icons/circle-x";
import Eraser from "lucide-react-native/icons/eraser";
import Eye from "lucide-react-native/icons/eye";
import { useTranslation } from "react-i18next";
import type { MuralDetail } from "@/lib/api/generated/types.gen";
import { useFormatters } from "@/lib/i18n/formatters";
import { Notice } from "@/pages/mural/components/notice/Notice";
import { usePresenceAnswer } from "@/pages/mural/components/presence-panel/usePresenceAnswer";
import { Button } from "@/shared/ui/button/Button";
import { Row } from "@/shared/ui/row/Row";

/** Whether the work is still on its wall, and the viewer's own answer. */
export const PresencePanel = ({ mural }: { mural: MuralDetail }) => {
  const { t } = useTranslation();
  const { formatTimeAgo } = useFormatters();
  const { state, message, chooseState } = usePresenceAnswer(mural);

  const describePresence = () => {
    if (mural.gone_at) {
      const detail = t("mural.presence.reported", { time: formatTimeAgo(mural.gone_at) });
      return {
        icon: CircleX,
        iconColor: "error",
        title: t("mural.presence.gone"),
        detail,
      } as const;
    }
    if (mural.confirmed_at) {
      const title = t("mural.presence.present");
      const detail = t("mural.presence.confirmed", { time: formatTimeAgo(mural.confirmed_at) });
      return { icon: CircleCheck, iconColor: "routeText", title, detail } as const;
    }
    const detail = t("mural.presence.notConfirmed");
    return { icon: CircleQuestionMark, title: t("mural.presence.unconfirmed"), detail };
  };

  return (
    <Notice {...describePresence()} message={message}>
      <Row align="stretch" shouldWrap>
        <Button
          isCompact
          isFlexible
          icon={Eye}
          label={t("mural.presence.markSeen")}
          isSelected={state === "seen"}
          selectedTone="route"
          onPress={() => chooseState("seen")}
        />
        <Button
          isCompact
          isFlexible
          icon={Eraser}
          label={t("common.reportGone")}
          isSelected={state === "gone"}
          onPress={() => chooseState("gone")}
        />
      </Row>
    </Notice>
  );
};
