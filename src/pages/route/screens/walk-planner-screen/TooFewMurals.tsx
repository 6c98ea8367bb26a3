import Footprints from "lucide-react-native/icons/footprints";
import { useTranslation } from "react-i18next";
import type { MuralArea } from "@/lib/api/generated/types.gen";
import { useFormatters } from "@/lib/i18n/formatters";
import { Header } from "@/shared/ui/header/Header";
import { Screen } from "@/shared/ui/screen/Screen";
import { ScrollBody } from "@/shared/ui/scroll-body/ScrollBody";
import { EmptyState } from "@/shared/ui/states/EmptyState";

type TooFewMuralsProps = {
  area: MuralArea | null;
  onChooseArea: (area: MuralArea) => void;
  onBack: () => void;
};

export const TooFewMurals = ({ area, onChooseArea, onBack }: TooFewMuralsProps) => {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const changeOptions = { label: t("walk.plan.changeOptions"), onPress: onBack };

  const content = area
    ? {
        message: t(area.name ? "walk.plan.namedArea" : "walk.plan.unnamedArea", {
          area: area.name,
          distance: formatDistance(area.distance_m),
        }),
        action: { label: t("walk.plan.walkThere"), onPress: () => onChooseArea(area) },
        secondaryAction: changeOptions,
      }
    : { message: t("walk.plan.tooFewMessage"), action: changeOptions };

  return (
    <Screen>
      <Header title={t("map.walkFromHere")} onLeadingPress={onBack} />
      <ScrollBody>
        <EmptyState
          icon={Footprints}
          tone="route"
          title={t("walk.plan.tooFewTitle")}
          {...content}
        />
      </ScrollBody>
    </Screen>
  );
};
