import { useTranslation } from "react-i18next";
import { useMural } from "@/pages/mural/hooks/useMural";
import { MuralSkeleton } from "@/pages/mural/screens/mural-screen/MuralSkeleton";
import { MuralView } from "@/pages/mural/screens/mural-screen/MuralView";
import { Header } from "@/shared/ui/header/Header";
import { QueryPlaceholder } from "@/shared/ui/query-state/QueryPlaceholder";
import { Screen } from "@/shared/ui/screen/Screen";
import { NotAvailableState } from "@/shared/ui/states/NotAvailableState";

export const MuralScreen = ({ muralId }: { muralId: string }) => {
  const { t } = useTranslation();
  const { state, isDeleted, query } = useMural(muralId);
  if (state) return <MuralView {...state} query={query} />;

  const isLoading = !isDeleted && (!query.error || query.isFetching);
  if (isLoading) return <MuralSkeleton />;

  return (
    <Screen>
      <Header />
      {isDeleted ? (
        <NotAvailableState />
      ) : (
        <QueryPlaceholder query={query} errorTitle={t("mural.loadError")} />
      )}
    </Screen>
  );
};
