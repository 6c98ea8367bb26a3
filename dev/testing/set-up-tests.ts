import { resetDataLayer } from "@dev/testing/data-layer";
import { createFakeServices } from "@dev/testing/fake-services";
import { setFontScale } from "@dev/testing/font-scale";
import { resetLocation } from "@dev/testing/location";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { stopDataLayer } from "@/lib/data-layer/start-data-layer";
import { useLanguageStore } from "@/lib/i18n/language-store";
import { useOnboardingStore } from "@/pages/auth/onboarding-store";
import { provideServices } from "@/services/provider";
import { useDialogStore } from "@/shared/ui/dialog/dialog-store";
import { hideToast } from "@/shared/ui/toast/toast-store";

beforeEach(async () => {
  await AsyncStorage.clear();
  provideServices(createFakeServices());
  resetLocation();
  setFontScale(1);
  useDialogStore.setState({ dialog: null });
  hideToast();
  useLanguageStore.setState({ chosenLanguage: null });
  useOnboardingStore.setState({ hasSeenSignIn: true });
  await resetDataLayer();
});

afterEach(stopDataLayer);
