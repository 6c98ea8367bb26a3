import { useLocalSearchParams } from "expo-router";
import { WorksScreen } from "@/pages/search/screens/works-screen/WorksScreen";
import { parseWorksSubject } from "@/pages/search/works-link";

const WorksRoute = () => <WorksScreen subject={parseWorksSubject(useLocalSearchParams())} />;

export default WorksRoute;
