import type { PendingWrite } from "@/lib/outbox/outbox-store";

export type OwnRow<Item> = { item: Item; write?: PendingWrite };

/** Pending rows come first. The server also lists a mural whose photos are still uploading. */
export const mergePendingRows = <Item extends { id: string }>(
  storedItems: Item[],
  pendingRows: OwnRow<NoInfer<Item>>[],
): OwnRow<Item>[] => {
  const pendingIds = new Set(pendingRows.map(({ item }) => item.id));
  const storedRows = storedItems.filter(({ id }) => !pendingIds.has(id)).map((item) => ({ item }));
  return [...pendingRows, ...storedRows];
};
