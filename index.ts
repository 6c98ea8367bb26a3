import { createVendorProviders } from "@/pages/auth/providers/vendor-providers";
import { registerApp } from "@/register-app";
import { crashlyticsReporter } from "@/services/crash-reporter/crashlytics-reporter";
import { phoneServices } from "@/services/phone-services";

registerApp({
  ...phoneServices,
  crashReporter: crashlyticsReporter,
  signInProviders: createVendorProviders(),
});
