import { router } from "expo-router";
import { requireAccount } from "@/lib/auth/guest-prompt";
import { openDraft } from "@/pages/route/draft/draft-store";
import { createDraft } from "@/pages/route/draft/route-draft";
import { defineRecord } from "@/pages/route/storage/stored-record";
import type { Walk } from "@/pages/route/walk/walk";
import { defineProgressRecord } from "@/pages/route/walk/walk-progress";

/** There is one generated walk at a time: starting another replaces it and its progress. */
export const GENERATED_WALK_ID = "generated";

export const generatedWalkRecord = defineRecord<Walk>("generated-walk", 1);

export const openGeneratedWalk = (): void => router.push("/walk-from-here/walk");

export const startGeneratedWalk = async (walk: Walk): Promise<void> => {
  await defineProgressRecord(GENERATED_WALK_ID).write(null);
  await generatedWalkRecord.write(walk);
  openGeneratedWalk();
};

export const saveWalkAsRoute = ({ stops, title }: Walk): void =>
  requireAccount(() => {
    openDraft(createDraft(stops, title), "walk");
    router.push("/route-builder/details");
  }, "post");
