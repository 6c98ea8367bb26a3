import { router } from "expo-router";
import { requireAccount } from "@/lib/auth/guest-prompt";
import { GENERATED_WALK_ID } from "@/lib/cache/offline-routes";
import { openDraft } from "@/pages/route/draft/draft-store";
import { createDraft } from "@/pages/route/draft/route-draft";
import { defineRecord } from "@/pages/route/storage/stored-record";
import type { Walk } from "@/pages/route/walk/walk";
import { defineProgressRecord } from "@/pages/route/walk/walk-progress";

export const generatedWalkRecord = defineRecord<Walk>("generated-walk", 1);

export const openGeneratedWalk = (): void => router.push("/walk-from-here/walk");

const joinStopIds = (walk: Walk | null) => walk?.stops.map(({ id }) => id).join();

/** Resumes the stored walk if it has the same stops, as after closing it back to its plan. */
export const startGeneratedWalk = async (walk: Walk): Promise<void> => {
  if (joinStopIds(await generatedWalkRecord.read()) !== joinStopIds(walk)) {
    await defineProgressRecord(GENERATED_WALK_ID).write(null);
  }
  await generatedWalkRecord.write(walk);
  openGeneratedWalk();
};

export const saveWalkAsRoute = ({ stops, title }: Walk): void =>
  requireAccount(() => {
    openDraft(createDraft(stops, title), "walk");
    router.push("/route-builder/details");
  }, "post");
