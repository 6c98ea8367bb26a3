import { GeneratedWalkScreen } from "@/pages/route/screens/generated-walk-screen/GeneratedWalkScreen";

const GeneratedWalkRoute = () => <GeneratedWalkScreen />;

export default GeneratedWalkRoute;
