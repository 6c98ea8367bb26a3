import { router } from "expo-router";
import { useEffect } from "react";
import { type FieldErrors, useForm, useFormState } from "react-hook-form";
import type { WalkingLine } from "@/lib/geo/walking-line";
import { enqueueRouteSave } from "@/lib/outbox/route-writes";
import { appendTags } from "@/lib/tags/tags";
import { type DraftSession, openDraft, updateDraft } from "@/pages/route/draft/draft-store";
import { draftRecord, type RouteFormValues, resolveTags } from "@/pages/route/draft/route-draft";
import { playHaptic } from "@/shared/ui/haptics/haptics";
import { showErrorToast, showValidationError } from "@/shared/ui/toast/error-toast";

/** An edit returns to where it began. A new route takes the place of the builder's screens. */
const leaveBuilder = ({ mode, draft }: DraftSession): void => {
  if (mode === "new") router.dismiss();
  if (mode === "edit") router.dismiss(2);
  else router.replace(`/r/${draft.id}`);
};

/** The visibility chips cannot take the focus, so their error may be scrolled out of view. */
const showAudienceError = ({ visibility }: FieldErrors<RouteFormValues>): void => {
  if (visibility?.message) showValidationError(visibility.message);
};

export const useRouteForm = (session: DraftSession, line: WalkingLine) => {
  const { draft, mode } = session;
  const { control, subscribe, handleSubmit } = useForm({ defaultValues: draft.values });
  const { isSubmitting } = useFormState({ control });

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => updateDraft({ values: { ...values } }),
      }),
    [subscribe],
  );

  const saveRoute = async ({ title, description, tags, tagText, ...choices }: RouteFormValues) => {
    const fields = {
      ...choices,
      title: title.trim(),
      description: description.trim(),
      tags: appendTags(resolveTags(tags, draft.stops), tagText).map((name) => ({ name })),
    };
    try {
      await enqueueRouteSave(
        { routeId: draft.id, fields, stops: draft.stops, line },
        mode !== "edit",
      );
    } catch (error) {
      return showErrorToast(error);
    }
    // From here on the draft is the saved route: clean, and no longer stored.
    openDraft(draft, "edit");
    if (mode === "new") await draftRecord.write(null);
    playHaptic("success");
    leaveBuilder(session);
  };

  return { control, isSaving: isSubmitting, submit: handleSubmit(saveRoute, showAudienceError) };
};
