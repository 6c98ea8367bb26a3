import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import type { Me } from "@/lib/api/generated/types.gen";
import type { SettingChange } from "@/lib/outbox/actions/setting-action";
import { ListRow } from "@/shared/ui/list-row/ListRow";
import { Section } from "@/shared/ui/section/Section";
import { SwitchRow } from "@/shared/ui/switch-row/SwitchRow";

type PrivacySectionProps = { me: Me; onChange: (change: SettingChange) => void };

export const PrivacySection = ({ me, onChange }: PrivacySectionProps) => {
  const { t } = useTranslation();

  return (
    <Section title={t("settings.privacy.title")}>
      <SwitchRow
        label={t("settings.privacy.publicProfile")}
        description={t(`settings.privacy.${me.profile_public ? "publicHint" : "privateHint"}`)}
        isOn={me.profile_public}
        onChange={(isOn) => onChange({ profile_public: isOn })}
      />
      <SwitchRow
        label={t("settings.privacy.showLocation")}
        description={t("settings.privacy.showLocationHint")}
        isOn={me.show_location}
        onChange={(isOn) => onChange({ show_location: isOn })}
      />
      <ListRow label={t("profile.block.listTitle")} onPress={() => router.push("/blocked")} />
    </Section>
  );
};
