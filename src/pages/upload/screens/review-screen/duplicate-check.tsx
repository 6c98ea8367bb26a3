import { findDuplicates } from "@/lib/api/generated/sdk.gen";
import { i18n } from "@/lib/i18n/i18n";
import { getIsOnline } from "@/lib/network/connection-store";
import {
  type DuplicateAnswer,
  DuplicatePrompt,
} from "@/pages/upload/components/duplicate-prompt/DuplicatePrompt";
import type { MuralFormValues } from "@/pages/upload/form/mural-form";
import { listStoredDuplicates } from "@/pages/upload/screens/review-screen/stored-duplicates";
import type { RowMural } from "@/shared/cards/mural-row/MuralRow";
import { showDialog } from "@/shared/ui/dialog/dialog-store";

const CHECK_TIMEOUT_MS = 3000;

/** The check only advises, so a slow or failed request uses the stored pins. */
const fetchDuplicates = async ({ title, location }: MuralFormValues): Promise<RowMural[]> => {
  if (!location) return [];
  if (!getIsOnline()) return listStoredDuplicates(title, location);
  const query = { title, lat: location.lat, lng: location.lng };
  const response = await findDuplicates({ query, timeout: CHECK_TIMEOUT_MS }).catch(() => null);
  return response?.data.results ?? listStoredDuplicates(title, location);
};

/** Resolves to `undefined` if the user dismisses the question. */
export const askAboutDuplicates = async (
  values: MuralFormValues,
): Promise<DuplicateAnswer | undefined> => {
  const murals = await fetchDuplicates(values);
  if (murals.length === 0) return { sameMuralId: null };
  return showDialog<DuplicateAnswer>(i18n.t("upload.duplicate.title"), (close) => (
    <DuplicatePrompt murals={murals} onAnswer={close} />
  ));
};
