import type { MuralDetail, MuralSummary } from "@/lib/api/generated/types.gen";
import { UNSENT_VALUES } from "@/lib/outbox/pending-murals";
import type { MuralPin } from "@/shared/map/mural-pins/mural-pin";

/** Completes a pin with neutral values, which hold until the mural itself has loaded. */
export const createStopFromPin = ({ artist, cover_photo, ...pin }: MuralPin): MuralSummary => ({
  ...UNSENT_VALUES,
  published_at: "",
  style: "other",
  theme: "other",
  visibility: "public",
  ...pin,
  is_seen: !!pin.is_seen,
  is_gone: !!pin.is_gone,
  owner: null,
  artist: null,
  artist_name: artist ? `@${artist.handle}` : pin.artist_name,
  cover_photo: cover_photo && {
    id: pin.id,
    url: cover_photo.url,
    thumbnail_url: cover_photo.url,
    width: 0,
    height: 0,
    blurhash: "",
    upload_state: "uploaded",
  },
});

/** Drops the bulk of a mural's detail, because drafts and queued routes store their stops. */
export const createStopFromMural = ({
  photos: _photos,
  latest_comments: _comments,
  nearby: _nearby,
  more_by_artist: _moreByArtist,
  ...stop
}: MuralDetail): MuralSummary => stop;
