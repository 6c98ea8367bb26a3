import type { MuralChanges } from "@/lib/outbox/actions/update-mural-action";
import { appendTags } from "@/lib/tags/tags";
import type { MuralFormValues } from "@/pages/upload/form/mural-form";

/** Fields that the server needs together are in one group. */
const toFieldGroups = (values: MuralFormValues) => {
  if (!values.location) throw new Error("location is null: validate the form before sending it.");
  return {
    text: { title: values.title.trim(), description: values.description.trim() },
    position: { lat: values.location.lat, lng: values.location.lng },
    credit: {
      artist_id: values.artist?.id ?? null,
      artist_name: values.artist ? "" : values.artistName.trim(),
    },
    facts: {
      style: values.style ?? "other",
      theme: values.theme ?? "other",
      created_date: values.createdDate,
    },
    tags: { tags: appendTags(values.tags, values.tagText).map((name) => ({ name })) },
    audience: { visibility: values.visibility },
  } satisfies Record<string, MuralChanges>;
};

export const toNewMural = (values: MuralFormValues) => {
  const { text, position, credit, facts, tags, audience } = toFieldGroups(values);
  return { id: values.id, ...text, ...position, ...credit, ...facts, ...tags, ...audience };
};

const listChangeGroups = (values: MuralFormValues): MuralChanges[] => [
  ...Object.values(toFieldGroups(values)),
  { photo_ids: values.photos.map(({ id }) => id) },
];

/** Only what the user changed, so that an edit cannot restore a credit that its artist removed. */
export const toMuralChanges = (initial: MuralFormValues, edited: MuralFormValues): MuralChanges => {
  const initialGroups = listChangeGroups(initial).map((group) => JSON.stringify(group));
  const changedGroups = listChangeGroups(edited).filter(
    (group) => !initialGroups.includes(JSON.stringify(group)),
  );
  return Object.assign({}, ...changedGroups);
};
