import { router } from "expo-router";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { getIsOnline } from "@/lib/network/connection-store";
import { enqueueMural } from "@/lib/outbox/pending-murals";
import { useDraft } from "@/pages/upload/draft/draft-context";
import type { MuralFormValues } from "@/pages/upload/form/mural-form";
import { toNewMural } from "@/pages/upload/form/mural-request";
import { STEP_PATHS } from "@/pages/upload/form/steps";
import { useMuralForm } from "@/pages/upload/hooks/useMuralForm";
import { toLocalPhoto } from "@/pages/upload/photos/prepare-photo";
import { askAboutDuplicates } from "@/pages/upload/screens/review-screen/duplicate-check";
import { playHaptic } from "@/shared/ui/haptics/haptics";
import { showErrorToast } from "@/shared/ui/toast/error-toast";
import { showToast } from "@/shared/ui/toast/toast-store";

/** Where the user goes once the mural is in the outbox. */
type Destination = "detail" | "nextMural";

const MAX_RECENT_TAG_COUNT = 12;

/** Queues the mural, and resolves to the tags to suggest for the next one. */
const enqueueDraft = async (values: MuralFormValues): Promise<string[]> => {
  const mural = toNewMural(values);
  await enqueueMural(mural, await Promise.all(values.photos.map(toLocalPhoto)), values.artist);
  const tagNames = new Set([...mural.tags.map(({ name }) => name), ...values.recentTags]);
  return [...tagNames].slice(0, MAX_RECENT_TAG_COUNT);
};

export const usePublish = () => {
  const { t } = useTranslation();
  const { getValues } = useMuralForm();
  const { resetDraft } = useDraft();
  const [activeDestination, setActiveDestination] = useState<Destination | null>(null);
  const isPublishingRef = useRef(false);

  const openExistingMural = (muralId: string) => {
    router.replace(`/m/${muralId}`);
    showToast(t("upload.duplicate.draftKept"), {
      action: { label: t("common.discard"), onPress: () => resetDraft() },
    });
  };

  const submitDraft = async (destination: Destination) => {
    const values = getValues();
    const answer = await askAboutDuplicates(values);
    if (!answer) return;
    if (answer.sameMuralId) return openExistingMural(answer.sameMuralId);

    const recentTags = await enqueueDraft(values);
    const isSeries = destination === "nextMural";
    const seriesValues = { visibility: values.visibility, previousPosition: values.location };
    await resetDraft({ recentTags, ...(isSeries && seriesValues) });
    if (isSeries) router.dismissTo(STEP_PATHS.photos);
    else router.replace(`/m/${values.id}`);

    playHaptic("success");
    const addAnother = {
      label: t("upload.review.addAnother"),
      onPress: () => router.push(STEP_PATHS.photos),
    };
    const message = t(getIsOnline() ? "upload.review.uploading" : "upload.review.queued", {
      title: values.title.trim(),
    });
    showToast(message, { tone: "success", action: isSeries ? undefined : addAnother });
  };

  const publishMural = async (destination: Destination) => {
    if (isPublishingRef.current) return;
    isPublishingRef.current = true;
    setActiveDestination(destination);
    await submitDraft(destination).catch(showErrorToast);
    isPublishingRef.current = false;
    setActiveDestination(null);
  };

  return { publishMural, activeDestination };
};
