import { Redirect } from "expo-router";
import type { ReactNode } from "react";
import { type DraftSession, useDraftStore } from "@/pages/route/draft/draft-store";

/** A link straight to a later step has no open draft, so it leads to the first step. */
export const DraftGate = ({ children }: { children: (session: DraftSession) => ReactNode }) => {
  const session = useDraftStore((state) => state.session);
  return session ? children(session) : <Redirect href="/route-builder" />;
};
