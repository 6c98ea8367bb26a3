import type { ComponentType } from "react";

export type SessionTokens = { access: string; refresh: string };

export type SignInButtonProps = { isLoading: boolean; onPress: () => void };

/** A way to sign in besides email. Each draws its own button, as the vendors' guidelines require. */
export type SignInProvider = {
  id: string;
  Button: ComponentType<SignInButtonProps>;
  /** Resolves to null if the user cancels. */
  requestTokens: () => Promise<SessionTokens | null>;
};
