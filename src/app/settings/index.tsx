import { SettingsScreen } from "@/pages/settings/screens/settings-screen/SettingsScreen";

export default SettingsScreen;
