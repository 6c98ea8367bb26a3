import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import type { Me } from "@/lib/api/generated/types.gen";
import { useIsOnline } from "@/lib/network/connection-store";
import { settingAction } from "@/lib/outbox/actions/setting-action";
import { enqueueSetting } from "@/lib/outbox/settings";
import { usePendingWrites } from "@/lib/outbox/usePendingWrites";
import { ListRow } from "@/shared/ui/list-row/ListRow";
import { Section } from "@/shared/ui/section/Section";
import { SwitchRow } from "@/shared/ui/switch-row/SwitchRow";

/** A switch shows its new value at once, but protects nothing until the server has that value. */
const useDelayWarning = (field: "profile_public" | "show_location"): string | undefined => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const writes = usePendingWrites(settingAction, (change) => field in change);
  const isDelayed = writes.some((write) => !isOnline || write.attempts > 0 || write.failure);
  return isDelayed ? t("settings.privacy.notApplied") : undefined;
};

export const PrivacySection = ({ me }: { me: Me }) => {
  const { t } = useTranslation();
  const profileWarning = useDelayWarning("profile_public");
  const locationWarning = useDelayWarning("show_location");

  return (
    <Section title={t("settings.privacy.title")}>
      <SwitchRow
        label={t("settings.privacy.publicProfile")}
        description={t(`settings.privacy.${me.profile_public ? "publicHint" : "privateHint"}`)}
        warning={profileWarning}
        isOn={me.profile_public}
        onChange={(isOn) => enqueueSetting({ profile_public: isOn })}
      />
      <SwitchRow
        label={t("settings.privacy.showLocation")}
        description={t("settings.privacy.showLocationHint")}
        warning={locationWarning}
        isOn={me.show_location}
        onChange={(isOn) => enqueueSetting({ show_location: isOn })}
      />
      <ListRow label={t("profile.block.listTitle")} onPress={() => router.push("/blocked")} />
    </Section>
  );
};
