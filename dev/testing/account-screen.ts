import { fakeApi, signIn } from "@dev/testing/data-layer";
import { buildMe, USER_ID } from "@dev/testing/factories";
import { openPath } from "@dev/testing/render";
import type { Me } from "@/lib/api/generated/types.gen";

/** Opens `path` as a user with `fields`, whose `PATCH /me` requests change `GET /me`. */
export const openSignedIn = async (path: string, fields: Partial<Me> = {}) => {
  let me = buildMe({ id: USER_ID, ...fields });
  fakeApi.on("GET /me", () => me);
  fakeApi.on("PATCH /me", ({ body }) => {
    me = { ...me, ...body };
    return me;
  });
  await signIn();
  return openPath(path);
};

export const listAccountPatches = () => fakeApi.getRequests("PATCH /me").map(({ body }) => body);
