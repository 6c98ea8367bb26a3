import { reloadAppAsync } from "expo";
import type { ErrorBoundaryProps } from "expo-router";
import SprayCan from "lucide-react-native/icons/spray-can";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { clearCache } from "@/lib/cache/clear-cache";
import { i18n } from "@/lib/i18n/i18n";
import { getServices } from "@/services/provider";
import { Screen } from "@/shared/ui/screen/Screen";
import { EmptyState } from "@/shared/ui/states/EmptyState";

// A cached response can crash every launch. The session and the outbox are kept.
const clearCacheAndRestart = () => void clearCache().finally(reloadAppAsync);

/** The root error boundary. It renders outside the app's providers, which may be what failed. */
export const RecoveryScreen = ({ error, retry }: ErrorBoundaryProps) => {
  const { t } = useTranslation(undefined, { i18n });

  useEffect(() => getServices().crashReporter.recordError(error), [error]);

  return (
    <Screen>
      <ScrollView contentContainerStyle={{ flexGrow: 1 }}>
        <EmptyState
          icon={SprayCan}
          title={t("settings.recovery.title")}
          message={t("settings.recovery.message")}
          action={{ label: t("common.retry"), onPress: retry }}
          secondaryAction={{ label: t("settings.recovery.restart"), onPress: clearCacheAndRestart }}
        />
      </ScrollView>
    </Screen>
  );
};
