import { registerRootComponent } from "expo";
import { AppRoot } from "@/AppRoot";
import { provideServices } from "@/services/provider";
import type { Services } from "@/services/types";

/** Starts the app with the service implementations that an entry point chooses. */
export const registerApp = (services: Services): void => {
  services.crashReporter.start();
  provideServices(services);
  registerRootComponent(AppRoot);
};
