import type { route as english } from "@/lib/i18n/locales/en/route";

export const route: typeof english = {
  approximate: "Aproximada",
  changed: "Ha canviat",
  incomplete: "Incompleta",
  startDistance: "Comença a {{distance}}",
  stopCount_one: "{{count}} parada",
  stopCount_other: "{{count}} parades",
  errors: {},
};
