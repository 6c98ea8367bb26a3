import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { isNotFoundError } from "@/lib/api/errors";
import { getMuralOptions } from "@/lib/api/generated/@tanstack/react-query.gen";
import { applyMuralEdits, usePendingMuralEdits } from "@/lib/outbox/mural-edits";
import { EditForm } from "@/pages/upload/screens/edit-flow/EditForm";
import { Header } from "@/shared/ui/header/Header";
import { QueryState } from "@/shared/ui/query-state/QueryState";
import { Screen } from "@/shared/ui/screen/Screen";
import { NotAvailableState } from "@/shared/ui/states/NotAvailableState";

/** The edit screens' layout: they open once the owner's mural has loaded. */
export const EditFlow = ({ muralId }: { muralId: string }) => {
  const { t } = useTranslation();
  const query = useQuery(getMuralOptions({ path: { mural_id: muralId } }));
  const pendingEdits = usePendingMuralEdits(muralId);

  if (query.data?.can_edit && !isNotFoundError(query.error)) {
    return <EditForm mural={applyMuralEdits(query.data, pendingEdits)} />;
  }
  return (
    <Screen>
      <Header title={t("upload.edit.title")} />
      <QueryState query={query}>{() => <NotAvailableState />}</QueryState>
    </Screen>
  );
};
