import { useMutation } from "@tanstack/react-query";
import { requestSignInLink } from "@/lib/api/generated/sdk.gen";
import { getLanguage } from "@/lib/i18n/language-store";

export const useSignInLinkRequest = () =>
  useMutation({
    mutationFn: (email: string) => requestSignInLink({ body: { email, locale: getLanguage() } }),
  });
