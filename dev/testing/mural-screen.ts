import { randomUUID } from "node:crypto";
import { flushTasks } from "@dev/testing/async-utils";
import { fakeApi } from "@dev/testing/data-layer";
import { buildMural, buildUserSummary } from "@dev/testing/factories";
import { renderApp } from "@dev/testing/render";
import { fireEvent, screen } from "@testing-library/react-native";
import type { Comment, MuralDetail } from "@/lib/api/generated/types.gen";

export const buildComment = (overrides: Partial<Comment> = {}): Comment => ({
  id: randomUUID(),
  mural_id: randomUUID(),
  author: buildUserSummary({ handle: "pau", display_name: "Pau" }),
  body: "Go after five.",
  status: "visible",
  created_at: "2026-05-01T10:00:00Z",
  edited_at: null,
  editable_until: null,
  can_edit: false,
  can_delete: false,
  ...overrides,
});

/** Serves a mural, and opens its detail or the screen at `subpath`. */
export const openMural = async (overrides: Partial<MuralDetail> = {}, subpath = "") => {
  const mural = buildMural(overrides);
  fakeApi.on("GET /murals/:id", mural);
  const view = await renderApp(`/m/${mural.id}${subpath}`);
  await screen.findByText(mural.title);
  return { mural, view };
};

/** Presses the topmost button named `name`, and lets the work that it starts finish. */
export const pressButton = async (name: string | RegExp) => {
  const buttons = await screen.findAllByRole("button", { name });
  fireEvent.press(buttons[buttons.length - 1] ?? screen.root);
  await flushTasks();
};

export const expectText = async (text: string | RegExp) =>
  expect(await screen.findByText(text)).toBeOnTheScreen();
