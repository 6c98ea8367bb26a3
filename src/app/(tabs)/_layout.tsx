import { Tabs } from "expo-router/js-tabs";
import { TabBar } from "@/shared/ui/tab-bar/TabBar";

const TabsLayout = () => (
  <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />} />
);

export default TabsLayout;
