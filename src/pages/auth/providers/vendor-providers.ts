import { signInWithApple, signInWithGoogle } from "@/lib/api/generated/sdk.gen";
import { getLanguage } from "@/lib/i18n/language-store";
import { AppleButton } from "@/pages/auth/components/vendor-button/AppleButton";
import { GoogleButton } from "@/pages/auth/components/vendor-button/GoogleButton";
import { requestIdToken } from "@/pages/auth/providers/request-id-token";
import type { SignInProvider } from "@/services/sign-in-provider/types";

const createAppleProvider = (clientId: string): SignInProvider => ({
  id: "apple",
  Button: AppleButton,
  requestTokens: async () => {
    const response = await requestIdToken({
      provider: "apple",
      authorizationEndpoint: "https://appleid.apple.com/auth/authorize",
      clientId,
      // The server exchanges the code for the token that it revokes on account deletion.
      responseType: "code id_token",
      scopes: ["email"],
    });
    if (!response) return null;
    const { idToken, nonce, authorizationCode } = response;
    const body = { id_token: idToken, nonce, authorization_code: authorizationCode };
    return (await signInWithApple({ body: { ...body, locale: getLanguage() } })).data;
  },
});

const createGoogleProvider = (clientId: string): SignInProvider => ({
  id: "google",
  Button: GoogleButton,
  requestTokens: async () => {
    const response = await requestIdToken({
      provider: "google",
      authorizationEndpoint: "https://accounts.google.com/o/oauth2/v2/auth",
      clientId,
      responseType: "id_token",
      scopes: ["openid", "email"],
    });
    if (!response) return null;
    const body = { id_token: response.idToken, nonce: response.nonce, locale: getLanguage() };
    return (await signInWithGoogle({ body })).data;
  },
});

/** Returns the providers that have a client id. */
export const createVendorProviders = ({
  appleClientId = process.env.EXPO_PUBLIC_APPLE_CLIENT_ID,
  googleClientId = process.env.EXPO_PUBLIC_GOOGLE_CLIENT_ID,
} = {}): SignInProvider[] => [
  ...(appleClientId ? [createAppleProvider(appleClientId)] : []),
  ...(googleClientId ? [createGoogleProvider(googleClientId)] : []),
];
