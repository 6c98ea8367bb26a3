import Constants from "expo-constants";
import { ActivityAction, startActivityAsync } from "expo-intent-launcher";
import { openSettings } from "expo-linking";
import { Platform } from "react-native";
import type { SystemSettings } from "@/services/system-settings/types";

const androidSettings: SystemSettings = {
  openAppSettings: async () => {
    await startActivityAsync(ActivityAction.APPLICATION_DETAILS_SETTINGS, {
      data: `package:${Constants.expoConfig?.android?.package}`,
    });
  },
  openLocationSettings: async () => {
    await startActivityAsync(ActivityAction.LOCATION_SOURCE_SETTINGS);
  },
};

const iosSettings: SystemSettings = {
  openAppSettings: openSettings,
  openLocationSettings: openSettings,
};

export const phoneSystemSettings = Platform.OS === "android" ? androidSettings : iosSettings;
