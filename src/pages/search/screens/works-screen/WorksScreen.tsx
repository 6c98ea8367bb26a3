import LayoutGrid from "lucide-react-native/icons/layout-grid";
import MapIcon from "lucide-react-native/icons/map";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { WorksGrid } from "@/pages/search/components/works-grid/WorksGrid";
import { WorksMap } from "@/pages/search/components/works-map/WorksMap";
import { useSearchOrigin } from "@/pages/search/hooks/useSearchOrigin";
import type { WorksSubject } from "@/pages/search/works-link";
import { buildMuralParameters } from "@/shared/filters/filter-parameters";
import { DEFAULT_FILTERS, type Filters } from "@/shared/filters/filters";
import { formatSubject } from "@/shared/filters/search-subject";
import { OfflineBanner } from "@/shared/offline/offline-banner/OfflineBanner";
import { Button } from "@/shared/ui/button/Button";
import { Header } from "@/shared/ui/header/Header";
import { IconButton } from "@/shared/ui/icon-button/IconButton";
import { Screen } from "@/shared/ui/screen/Screen";
import { NotAvailableState } from "@/shared/ui/states/NotAvailableState";
import { useIsLargeText } from "@/theme/useIsLargeText";

/** Every mural of a tag, style, theme or artist's name, and a tag's routes. No shared filter applies. */
export const WorksScreen = ({ subject }: { subject: WorksSubject | null }) => {
  const { t } = useTranslation();
  const origin = useSearchOrigin();
  const ViewButton = useIsLargeText() ? IconButton : Button;
  const [isMap, setIsMap] = useState(false);
  const [sort, setSort] = useState<Filters["sort"]>("popular");

  if (!subject) {
    return (
      <Screen>
        <Header />
        <NotAvailableState />
      </Screen>
    );
  }

  // An artist's body of work includes what has been painted over.
  const filters = { ...DEFAULT_FILTERS, sort, shouldIncludeGone: subject.kind === "artist_name" };
  const parameters = buildMuralParameters(filters, origin, subject);

  return (
    <Screen>
      <Header title={formatSubject(subject, t)}>
        <ViewButton
          isCompact
          icon={isMap ? LayoutGrid : MapIcon}
          label={t(isMap ? "search.works.grid" : "common.tabs.index")}
          onPress={() => setIsMap(!isMap)}
        />
      </Header>
      <OfflineBanner message={t("search.offline")} />
      {origin && isMap && <WorksMap parameters={parameters} />}
      {origin && !isMap && <WorksGrid parameters={parameters} onSortChange={setSort} />}
    </Screen>
  );
};
