import { AuthRequest } from "expo-auth-session";
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from "expo-crypto";
import { createURL } from "expo-linking";
import { openAuthSessionAsync } from "expo-web-browser";
import { getApiUrl } from "@/lib/api/api-url";

export const PROVIDER_CALLBACK_PATH = "sign-in/callback";

const CANCELLATION_CODES = ["access_denied", "user_cancelled_authorize"];

type IdTokenRequest = {
  provider: "apple" | "google";
  authorizationEndpoint: string;
  clientId: string;
  responseType: string;
  scopes: string[];
};

type IdTokenResponse = { idToken: string; nonce: string; authorizationCode: string | undefined };

/**
 * Runs the provider's consent page, and resolves to null if the user cancels. The provider posts
 * its response to our server, which redirects it to the app.
 */
export const requestIdToken = async ({
  provider,
  authorizationEndpoint,
  ...config
}: IdTokenRequest): Promise<IdTokenResponse | null> => {
  const nonce = randomUUID();
  const request = new AuthRequest({
    ...config,
    redirectUri: getApiUrl(`/auth/${provider}/callback`),
    usePKCE: false,
    extraParams: {
      response_mode: "form_post",
      nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce),
    },
  });
  // promptAsync() would wait for redirectUri, which is the server's URL and not the app's.
  const result = await openAuthSessionAsync(
    await request.makeAuthUrlAsync({ authorizationEndpoint }),
    createURL(PROVIDER_CALLBACK_PATH),
  );
  if (result.type !== "success") return null;

  const response = request.parseReturnUrl(result.url);
  if (!("params" in response) || CANCELLATION_CODES.includes(response.params.error ?? "")) {
    return null;
  }
  const { id_token: idToken, code: authorizationCode } = response.params;
  if (response.error || !idToken) {
    throw response.error ?? new Error(`The ${provider} response has no id_token.`);
  }
  return { idToken, nonce, authorizationCode };
};
