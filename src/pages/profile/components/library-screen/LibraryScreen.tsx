import type { LucideIcon } from "lucide-react-native";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AccountGate } from "@/shared/account-gate/AccountGate";
import { OfflineBanner } from "@/shared/offline/offline-banner/OfflineBanner";
import { Header } from "@/shared/ui/header/Header";
import { Screen } from "@/shared/ui/screen/Screen";
import { Tabs } from "@/shared/ui/tabs/Tabs";
import { screenMargin, spacing } from "@/theme/scales";

const TABS = ["murals", "routes"] as const;

type LibraryTab = (typeof TABS)[number];

type LibraryScreenProps = Record<LibraryTab, ReactNode> & {
  title: string;
  icon: LucideIcon;
  /** The tab to show until the user selects one. */
  defaultTab?: LibraryTab;
  /** Shown between the tabs and the list. */
  notice?: ReactNode;
};

/** A signed-in user's list of murals and list of routes, under two tabs. */
export const LibraryScreen = ({
  title,
  icon,
  defaultTab = "murals",
  notice,
  ...lists
}: LibraryScreenProps) => {
  const { t } = useTranslation();
  const [tab = defaultTab, setTab] = useState<LibraryTab>();
  const options = TABS.map((value) => ({ value, label: t(`profile.tabs.${value}`) }));

  return (
    <Screen>
      <Header title={title} />
      <OfflineBanner />
      <AccountGate icon={icon}>
        <Tabs options={options} value={tab} onChange={setTab} style={styles.tabs} />
        {notice}
        {lists[tab]}
      </AccountGate>
    </Screen>
  );
};

const styles = StyleSheet.create({
  tabs: { marginHorizontal: screenMargin, marginBottom: spacing.md },
});
