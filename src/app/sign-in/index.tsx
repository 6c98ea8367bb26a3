import { SignInScreen } from "@/pages/auth/screens/sign-in-screen/SignInScreen";

export default SignInScreen;
