import type { MuralFormValues } from "@/pages/upload/form/mural-form";

export const STEP_PATHS = {
  photos: "/upload",
  location: "/upload/location",
  details: "/upload/details",
  review: "/upload/review",
} as const;

export type Step = keyof typeof STEP_PATHS;

export const STEPS = Object.keys(STEP_PATHS) as Step[];

export const findFirstIncompleteStep = ({ photos, location, title }: MuralFormValues): Step => {
  if (photos.length === 0) return "photos";
  if (!location) return "location";
  return title.trim() === "" ? "details" : "review";
};
