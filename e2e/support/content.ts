import { randomInt, randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import path from "node:path";
import { expect } from "@playwright/test";
import { createMural, createRoute, getMural, uploadPhoto } from "@/lib/api/generated/sdk.gen";
import type { CreateMuralData, CreateRouteData } from "@/lib/api/generated/types.gen";
import type { Account } from "./accounts";
import { ROOT_DIRECTORY } from "./environment";

type Position = { lat: number; lng: number };

export const PHOTO_PATH = path.join(ROOT_DIRECTORY, "assets/sign-in-wall.jpg");
/** In the sample district, which has streets, addresses and the sample murals. */
export const POBLENOU: Position = { lat: 41.3993, lng: 2.1953 };
const METRES_PER_LATITUDE_DEGREE = 111_195;

/** Returns a position in Siberia, so far from other tests' that its map and searches are empty. */
export const createEmptyArea = (): Position => ({
  lat: randomInt(52_000, 68_000) / 1000,
  lng: randomInt(60_000, 135_000) / 1000,
});

export const moveNorth = ({ lat, lng }: Position, distanceM: number): Position => ({
  lat: lat + distanceM / METRES_PER_LATITUDE_DEGREE,
  lng,
});

/** Tests share one database, so a title that a test searches for ends in a random word. */
export const createTitle = (prefix: string) => `${prefix} ${randomUUID().slice(0, 8)}`;

/** Uploads a mural with one photo, and waits until the worker has published it. */
export const publishMural = async (
  { client }: Account,
  fields: Partial<CreateMuralData["body"]> = {},
) => {
  const [id, photoId] = [randomUUID(), randomUUID()];
  const defaults = { title: createTitle("Mural"), ...createEmptyArea() };
  await createMural({ client, body: { id, photo_ids: [photoId], ...defaults, ...fields } });

  const options = { client, path: { mural_id: id } };
  const file = new File([readFileSync(PHOTO_PATH)], "photo.jpg", { type: "image/jpeg" });
  await uploadPhoto({ ...options, body: { id: photoId, file } });
  await expect.poll(async () => (await getMural(options)).data.published_at).not.toBeNull();
  return (await getMural(options)).data;
};

export const publishRoute = async (
  { client }: Account,
  murals: { id: string }[],
  fields: Partial<CreateRouteData["body"]> = {},
) => {
  const body = {
    id: randomUUID(),
    title: createTitle("Route"),
    mural_ids: murals.map(({ id }) => id),
    ...fields,
  };
  return (await createRoute({ client, body })).data;
};
