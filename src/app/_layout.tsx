import { Stack } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { GuestSheet } from "@/pages/auth/components/guest-sheet/GuestSheet";
import { AppProviders } from "@/shared/app-providers/AppProviders";
import { useAppearance } from "@/shared/app-providers/useAppearance";
import { useDataLayer } from "@/shared/offline/useDataLayer";
import { RecoveryScreen } from "@/shared/recovery/recovery-screen/RecoveryScreen";
import { AppStack } from "@/shared/ui/app-stack/AppStack";
import { useTheme } from "@/theme/useTheme";

SplashScreen.preventAutoHideAsync();

/** A deep link opens above the tabs, so that Back leads to the map. */
export const unstable_settings = { anchor: "(tabs)" };

export const ErrorBoundary = RecoveryScreen;

/** Routes that render a `SheetScreen`. */
const SHEET_ROUTES = ["report"];

/** Tasks that end with a Close button. They rise from the bottom, as the platforms' modals do. */
const TASK_ROUTES = [
  "upload",
  "m/[id]/edit",
  "route-builder/index",
  "add-to-route",
  "walk-from-here/index",
];

// A contained modal stays below the dialogs and toasts of the root view on iOS.
const overlayOptions = {
  presentation: "containedTransparentModal",
  animation: "fade",
  contentStyle: { backgroundColor: "transparent" },
} as const;

const RootLayout = () => {
  const { scheme } = useTheme();
  const appearance = useAppearance();
  const dataLayer = useDataLayer();
  const isReady = appearance.isReady && dataLayer.isReady;

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;

  return (
    <AppProviders>
      <StatusBar style={scheme === "dark" ? "light" : "dark"} />
      <AppStack>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="m/[id]/photos" options={overlayOptions} />
        {TASK_ROUTES.map((name) => (
          <Stack.Screen key={name} name={name} options={{ animation: "slide_from_bottom" }} />
        ))}
        {SHEET_ROUTES.map((name) => (
          <Stack.Screen key={name} name={name} options={overlayOptions} />
        ))}
      </AppStack>
      <GuestSheet />
    </AppProviders>
  );
};

export default RootLayout;
