import { Tabs } from "expo-router/js-tabs";
import { FirstLaunchGate } from "@/pages/auth/components/first-launch-gate/FirstLaunchGate";
import { TabBar } from "@/shared/ui/tab-bar/TabBar";

const TabsLayout = () => (
  <FirstLaunchGate>
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />} />
  </FirstLaunchGate>
);

export default TabsLayout;
