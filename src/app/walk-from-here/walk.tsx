import { GeneratedWalkScreen } from "@/pages/route/screens/generated-walk-screen/GeneratedWalkScreen";

export default GeneratedWalkScreen;
