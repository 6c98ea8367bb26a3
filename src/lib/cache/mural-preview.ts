import type { MuralDetail, MuralSummary } from "@/lib/api/generated/types.gen";
import { findCachedEntity } from "@/lib/cache/update-cache";

/** Completes a list row with neutral values for the fields that only a detail response has. */
export const toMuralPreview = (summary: MuralSummary): MuralDetail => ({
  photos: summary.cover_photo ? [summary.cover_photo] : [],
  description: "",
  tags: [],
  created_date: null,
  created_at: summary.published_at ?? "",
  updated_at: summary.published_at ?? "",
  is_location_hidden: false,
  gone_at: null,
  confirmed_at: null,
  sighting_state: null,
  artist_follow_status: "none",
  latest_comments: [],
  nearby: [],
  more_by_artist: [],
  can_edit: false,
  can_delete: false,
  can_remove_credit: false,
  can_report: false,
  ...summary,
});

/** What any cached list or route knows of a mural, to show while its detail is unavailable. */
export const findMuralPreview = (muralId: string): MuralDetail | undefined => {
  const summary = findCachedEntity<MuralSummary>(muralId, "cover_photo");
  return summary && toMuralPreview(summary);
};
