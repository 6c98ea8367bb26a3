import { PhoneDatePicker } from "@/services/date-picker/PhoneDatePicker";
import { phoneShareSheet } from "@/services/share-sheet/phone-share-sheet";
import { phoneSystemSettings } from "@/services/system-settings/phone-system-settings";
import type { Services } from "@/services/types";

export const phoneServices: Services = {
  DatePicker: PhoneDatePicker,
  shareSheet: phoneShareSheet,
  systemSettings: phoneSystemSettings,
};
