import { fakeApi } from "@dev/testing/data-layer";
import { buildMural } from "@dev/testing/factories";
import { type FakeRequest, replyWithError } from "@dev/testing/fake-api";

/** Stands between the network and a handler, to drop requests or responses. */
type Middleware = (request: FakeRequest, handle: () => unknown) => unknown;

/** The state and the idempotency rules of the write endpoints, for tests of the outbox. */
export const createFakeServer = (existingMuralIds: string[]) => {
  const photoIdsByMural = new Map<string, Set<unknown>>();
  const likes = new Set<string>();
  const saves = new Set<string>();
  const follows = new Set<string>();

  const getHasMural = (id: string) => existingMuralIds.includes(id) || photoIdsByMural.has(id);

  const setMembership = (set: Set<string>, muralId: string, isMember: unknown, reply: object) => {
    if (!getHasMural(muralId)) return replyWithError(404, "not_found");
    if (isMember) set.add(muralId);
    else set.delete(muralId);
    return reply;
  };

  const handlers: Record<string, (request: FakeRequest) => unknown> = {
    "PUT /likes": ({ body: { mural_id, is_liked } }) =>
      setMembership(likes, String(mural_id), is_liked, { is_liked, like_count: Number(is_liked) }),
    "PUT /saves": ({ body: { target_id, is_saved } }) =>
      setMembership(saves, String(target_id), is_saved, { is_saved, save_count: Number(is_saved) }),
    "POST /follows": ({ body }) => {
      follows.add(String(body.target_id));
      return { status: "accepted", follower_count: 1 };
    },
    "DELETE /follows/user/:id": ({ params }) => follows.delete(String(params.id)),
    "POST /murals": ({ body }) => {
      const id = String(body.id);
      photoIdsByMural.set(id, photoIdsByMural.get(id) ?? new Set());
      return buildMural({ id });
    },
    "POST /murals/:id/photos": ({ params, body }) =>
      photoIdsByMural.get(String(params.id))?.add(body.id) ? {} : replyWithError(404, "not_found"),
    "GET /murals/:id": ({ params: { id = "" } }) =>
      getHasMural(id)
        ? buildMural({ id, is_liked: likes.has(id), like_count: Number(likes.has(id)) })
        : replyWithError(404, "not_found"),
  };

  return {
    install: (middleware: Middleware = (_request, handle) => handle()) => {
      for (const [route, handler] of Object.entries(handlers)) {
        fakeApi.on(route, (request) => middleware(request, () => handler(request)));
      }
    },
    /** `murals` maps the id of each created mural to its photo count. */
    getState: () => ({
      murals: Object.fromEntries([...photoIdsByMural].map(([id, photos]) => [id, photos.size])),
      likes: [...likes].sort(),
      saves: [...saves].sort(),
      follows: [...follows].sort(),
    }),
  };
};
