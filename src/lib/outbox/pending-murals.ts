import type { MuralDetail, MuralSummary, UserSummary } from "@/lib/api/generated/types.gen";
import { useMe } from "@/lib/auth/useMe";
import { toMuralPreview } from "@/lib/cache/mural-preview";
import {
  type CreateMuralPayload,
  createMuralAction,
  type NewMural,
} from "@/lib/outbox/actions/create-mural-action";
import { type LocalPhoto, preparePhotos, toPendingPhoto } from "@/lib/outbox/actions/mural-photos";
import { enqueueWrite } from "@/lib/outbox/outbox";
import { getWrites, type PendingWrite } from "@/lib/outbox/outbox-store";
import { selectWrites, usePendingWrites } from "@/lib/outbox/usePendingWrites";

export type PendingMural = { mural: MuralDetail; write: PendingWrite<CreateMuralPayload> };

/** Resolves once the mural and copies of its photos are on disk. */
export const enqueueMural = (
  mural: NewMural,
  localPhotos: LocalPhoto[],
  artist: UserSummary | null = null,
): Promise<string> => {
  const { photos, files } = preparePhotos(localPhotos);
  return enqueueWrite(createMuralAction, { mural, photos, artist }, files);
};

/** What the server knows and a pending mural does not. */
export const UNSENT_VALUES = {
  address: "",
  neighbourhood: "",
  distance_m: null,
  status: "active",
  published_at: null,
  like_count: 0,
  comment_count: 0,
  save_count: 0,
  is_gone: false,
  is_liked: false,
  is_saved: false,
  is_seen: false,
} satisfies Partial<MuralSummary>;

const toMuralDetail = (write: PendingMural["write"], owner: UserSummary | null): MuralDetail => {
  const { mural, artist } = write.payload;
  const photos = write.payload.photos.map((photo) => toPendingPhoto(write, photo));
  const createdAt = new Date(write.createdAt).toISOString();
  const summary: MuralSummary = {
    ...UNSENT_VALUES,
    artist_name: "",
    style: "other",
    theme: "other",
    visibility: "public",
    ...mural,
    owner,
    artist,
    cover_photo: photos[0] ?? null,
    photo_count: photos.length,
  };
  return {
    ...toMuralPreview(summary),
    tags: (mural.tags ?? []).map((tag) => ({ kind: "theme", is_neighbourhood: false, ...tag })),
    photos,
    created_at: createdAt,
    updated_at: createdAt,
  };
};

/** The murals that wait in the outbox, newest first, or only the one with `muralId`. */
export const usePendingMurals = (muralId?: string): PendingMural[] => {
  const owner = useMe().data ?? null;
  const writes = usePendingWrites(
    createMuralAction,
    ({ mural }) => muralId === undefined || mural.id === muralId,
  );
  return writes.map((write) => ({ write, mural: toMuralDetail(write, owner) })).reverse();
};

export const findRefusedMural = (muralId: string): PendingMural | undefined => {
  const [write] = selectWrites(getWrites(), createMuralAction, ({ mural }) => mural.id === muralId);
  return write?.failure?.isRefusal ? { write, mural: toMuralDetail(write, null) } : undefined;
};
