import Footprints from "lucide-react-native/icons/footprints";
import { useTranslation } from "react-i18next";
import { openGeneratedWalk } from "@/pages/route/walk/generated-walk";
import { useResumeLabel } from "@/pages/route/walk/useResumeLabel";
import type { Walk } from "@/pages/route/walk/walk";
import { ListRow } from "@/shared/ui/list-row/ListRow";

export const ResumeWalkRow = ({ walk }: { walk: Walk }) => {
  const { t } = useTranslation();

  return (
    <ListRow
      icon={Footprints}
      color="routeText"
      label={useResumeLabel(walk) ?? t("route.detail.continueWalk")}
      description={walk.title}
      onPress={openGeneratedWalk}
    />
  );
};
