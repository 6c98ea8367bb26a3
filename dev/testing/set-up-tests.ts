import { resetDataLayer } from "@dev/testing/data-layer";
import { createFakeServices } from "@dev/testing/fake-services";
import { resetLocation } from "@dev/testing/location";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { stopDataLayer } from "@/lib/data-layer/start-data-layer";
import { useLanguageStore } from "@/lib/i18n/language-store";
import { useOnboardingStore } from "@/pages/auth/onboarding-store";
import { provideServices } from "@/services/provider";

beforeEach(async () => {
  await AsyncStorage.clear();
  provideServices(createFakeServices());
  resetLocation();
  useLanguageStore.setState({ chosenLanguage: null });
  useOnboardingStore.setState({ hasSeenSignIn: true });
  await resetDataLayer();
});

afterEach(stopDataLayer);
