import { Redirect, useLocalSearchParams } from "expo-router";
import { CodeScreen } from "@/pages/auth/screens/code-screen/CodeScreen";

const CodeRoute = () => {
  const { email } = useLocalSearchParams<{ email?: string }>();
  return email ? <CodeScreen email={email} /> : <Redirect href="/sign-in" />;
};

export default CodeRoute;
