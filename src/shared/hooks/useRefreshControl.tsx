import { onlineManager } from "@tanstack/react-query";
import { useState } from "react";
import { RefreshControl } from "react-native";
import { useTheme } from "@/theme/useTheme";

/** The `refreshControl` of a list or scroll view. `topOffset` clears whatever covers its top. */
export const useRefreshControl = (refetch: () => unknown, topOffset?: number) => {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  const refreshContent = async () => {
    if (!onlineManager.isOnline()) return;
    setIsRefreshing(true);
    await refetch();
    setIsRefreshing(false);
  };

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshContent}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surfaceRaised}
      progressViewOffset={topOffset}
    />
  );
};
