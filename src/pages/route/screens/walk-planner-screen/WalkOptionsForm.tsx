import Footprints from "lucide-react-native/icons/footprints";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { GenerateWalkRequest } from "@/lib/api/generated/types.gen";
import { requireAccount } from "@/lib/auth/guest-prompt";
import { toggleMember } from "@/lib/collections/toggle-member";
import { STYLES, THEMES } from "@/lib/i18n/categories";
import { DurationPicker } from "@/pages/route/screens/walk-planner-screen/DurationPicker";
import { ResumeWalkRow } from "@/pages/route/screens/walk-planner-screen/ResumeWalkRow";
import { useStoredRecord } from "@/pages/route/storage/useStoredRecord";
import { generatedWalkRecord } from "@/pages/route/walk/generated-walk";
import { ChipToggles } from "@/shared/filters/filter-sheet/ChipToggles";
import { OfflineBanner } from "@/shared/offline/offline-banner/OfflineBanner";
import { Button } from "@/shared/ui/button/Button";
import { Footer } from "@/shared/ui/footer/Footer";
import { Header } from "@/shared/ui/header/Header";
import { Screen } from "@/shared/ui/screen/Screen";
import { ScrollBody } from "@/shared/ui/scroll-body/ScrollBody";
import { SwitchRow } from "@/shared/ui/switch-row/SwitchRow";
import { Text } from "@/shared/ui/text/Text";

type WalkOptions = Required<Omit<GenerateWalkRequest, "lat" | "lng">>;

export const DEFAULT_OPTIONS: WalkOptions = {
  duration_s: 3600,
  styles: [],
  themes: [],
  only_unseen: false,
  is_loop: false,
};

type WalkOptionsFormProps = {
  options: WalkOptions;
  isGenerating: boolean;
  onChange: (options: WalkOptions) => void;
  onSubmit: () => void;
};

export const WalkOptionsForm = ({
  options,
  isGenerating,
  onChange,
  onSubmit,
}: WalkOptionsFormProps) => {
  const { t } = useTranslation();
  const [startedWalk] = useStoredRecord(generatedWalkRecord);
  const changeOptions = (changes: Partial<WalkOptions>) => onChange({ ...options, ...changes });

  return (
    <Screen>
      <Header leading="close" title={t("map.walkFromHere")} />
      <OfflineBanner message={t("walk.plan.offline")} />
      <ScrollBody>
        {startedWalk && <ResumeWalkRow walk={startedWalk} />}
        <Text color="textSecondary">{t("walk.plan.subtitle")}</Text>
        <DurationPicker
          durationS={options.duration_s}
          onChange={(duration_s) => changeOptions({ duration_s })}
        />
        <View>
          <SwitchRow
            label={t("walk.plan.onlyUnseen")}
            isOn={options.only_unseen}
            onChange={(only_unseen) => requireAccount(() => changeOptions({ only_unseen }))}
          />
          <SwitchRow
            label={t("walk.plan.loop")}
            isOn={options.is_loop}
            onChange={(is_loop) => changeOptions({ is_loop })}
          />
        </View>
        <ChipToggles
          label={t("walk.plan.styles")}
          options={STYLES.map((value) => ({ value, label: t(`common.styles.${value}`) }))}
          values={options.styles}
          onToggle={(style) => changeOptions({ styles: toggleMember(options.styles, style) })}
        />
        <ChipToggles
          label={t("walk.plan.themes")}
          options={THEMES.map((value) => ({ value, label: t(`common.themes.${value}`) }))}
          values={options.themes}
          onToggle={(theme) => changeOptions({ themes: toggleMember(options.themes, theme) })}
        />
      </ScrollBody>
      <Footer>
        <Button
          variant="route"
          icon={Footprints}
          label={t("walk.plan.generate")}
          isLoading={isGenerating}
          onPress={onSubmit}
        />
      </Footer>
    </Screen>
  );
};
