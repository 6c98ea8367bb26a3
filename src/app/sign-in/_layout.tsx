import { SignInStack } from "@/pages/auth/components/sign-in-stack/SignInStack";

export default SignInStack;
