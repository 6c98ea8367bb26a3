import { useLocalSearchParams } from "expo-router";
import { parseReportTarget } from "@/pages/moderation/form/report-form";
import { ReportScreen } from "@/pages/moderation/screens/report-screen/ReportScreen";

const ReportRoute = () => <ReportScreen target={parseReportTarget(useLocalSearchParams())} />;

export default ReportRoute;
