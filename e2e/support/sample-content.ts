import { getMural, listProfileMurals } from "@/lib/api/generated/sdk.gen";
import { createAccount } from "./accounts";

/** A sample mural with a linked artist, several photos and comments. Do not change it. */
export const findSampleMural = async () => {
  const { client } = await createAccount();
  const { data } = await listProfileMurals({ client, path: { handle: "lluna" } });
  const [mural] = data.results
    .filter(({ artist, photo_count, is_gone }) => artist && photo_count > 1 && !is_gone)
    .sort((a, b) => b.comment_count - a.comment_count);
  if (!mural) throw new Error("The sample artist lluna has no mural with photo_count > 1.");
  return (await getMural({ client, path: { mural_id: mural.id } })).data;
};
