import type { route as english } from "@/lib/i18n/locales/en/route";

export const route: typeof english = {
  approximate: "Aproximada",
  changed: "Ha cambiado",
  incomplete: "Incompleta",
  startDistance: "Empieza a {{distance}}",
  stopCount_one: "{{count}} parada",
  stopCount_other: "{{count}} paradas",
  errors: {},
};
