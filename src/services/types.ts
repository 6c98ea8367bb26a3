import type { DatePicker } from "@/services/date-picker/types";
import type { ShareSheet } from "@/services/share-sheet/types";
import type { SystemSettings } from "@/services/system-settings/types";

/** Every capability that has more than one implementation. */
export type Services = {
  DatePicker: DatePicker;
  shareSheet: ShareSheet;
  systemSettings: SystemSettings;
};
