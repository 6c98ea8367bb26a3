import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { QueryClientProvider } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { I18nextProvider } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { queryClient } from "@/lib/cache/query-client";
import { i18n } from "@/lib/i18n/i18n";
import { DialogHost } from "@/shared/ui/dialog/DialogHost";
import { ToastHost } from "@/shared/ui/toast/ToastHost";

/** The contexts and overlays of every screen. Sheets see only the contexts above their provider. */
export const AppProviders = ({ children }: { children: ReactNode }) => (
  <GestureHandlerRootView>
    <KeyboardProvider>
      <I18nextProvider i18n={i18n}>
        <QueryClientProvider client={queryClient}>
          <BottomSheetModalProvider>
            {children}
            <DialogHost />
          </BottomSheetModalProvider>
        </QueryClientProvider>
        <ToastHost />
      </I18nextProvider>
    </KeyboardProvider>
  </GestureHandlerRootView>
);
