import { getErrorMessage } from "@/lib/api/error-messages";
import { useSignIn } from "@/pages/auth/hooks/useSignIn";
import type { SignInProvider } from "@/services/sign-in-provider/types";
import { Field } from "@/shared/ui/field/Field";

export const ProviderButton = ({ provider }: { provider: SignInProvider }) => {
  const { mutate, isPending, error } = useSignIn(provider.requestTokens);

  return (
    <Field error={error ? getErrorMessage(error) : undefined}>
      <provider.Button isLoading={isPending} onPress={() => mutate()} />
    </Field>
  );
};
