import { useTranslation } from "react-i18next";
import type { Me } from "@/lib/api/generated/types.gen";
import { enqueueSetting } from "@/lib/outbox/settings";
import { Section } from "@/shared/ui/section/Section";
import { SwitchRow } from "@/shared/ui/switch-row/SwitchRow";

type NotificationType = Me["disabled_notification_types"][number];

const NOTIFICATION_TYPES: NotificationType[] = [
  "new_mural",
  "new_route",
  "comment",
  "like",
  "follow",
  "follow_request",
  "credit",
];

export const NotificationSection = ({ me }: { me: Me }) => {
  const { t } = useTranslation();
  const disabledTypes = me.disabled_notification_types;

  const setIsEnabled = (type: NotificationType, isEnabled: boolean) => {
    const otherTypes = disabledTypes.filter((disabledType) => disabledType !== type);
    enqueueSetting({ disabled_notification_types: isEnabled ? otherTypes : [...otherTypes, type] });
  };

  return (
    <Section title={t("settings.notifications.title")}>
      {NOTIFICATION_TYPES.map((type) => (
        <SwitchRow
          key={type}
          label={t(`settings.notifications.${type}`)}
          isOn={!disabledTypes.includes(type)}
          onChange={(isOn) => setIsEnabled(type, isOn)}
        />
      ))}
    </Section>
  );
};
