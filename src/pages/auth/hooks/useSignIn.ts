import { useMutation } from "@tanstack/react-query";
import { verifySignIn } from "@/lib/api/generated/sdk.gen";
import type { VerificationRequest } from "@/lib/api/generated/types.gen";
import { startSession } from "@/lib/auth/session";
import { enqueueAccountLanguage } from "@/lib/outbox/settings";
import { useLeaveSignIn } from "@/pages/auth/hooks/useLeaveSignIn";
import type { SessionTokens } from "@/services/sign-in-provider/types";

/** A mutation that obtains tokens, starts their session and closes the sign-in steps. */
export const useSignIn = <Input = void>(
  requestTokens: (input: Input) => Promise<SessionTokens | null>,
) => {
  const leaveSignIn = useLeaveSignIn();

  return useMutation({
    mutationFn: async (input: Input) => {
      const tokens = await requestTokens(input);
      if (!tokens) return;
      await startSession(tokens, leaveSignIn);
      enqueueAccountLanguage();
    },
  });
};

export const useEmailVerification = () =>
  useSignIn(async (body: VerificationRequest) => (await verifySignIn({ body })).data);
