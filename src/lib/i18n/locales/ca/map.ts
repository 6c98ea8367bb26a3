import type { map as english } from "@/lib/i18n/locales/en/map";

export const map: typeof english = {
  title: "Mapa",
  locate: "Mostra la meva posició",
  location: {
    deniedTitle: "La ubicació està desactivada",
    deniedMessage:
      "Murada necessita la teva ubicació per mostrar on ets. La pots permetre a la configuració o continuar movent el mapa a mà.",
    unavailableTitle: "No et trobem",
    unavailableMessage:
      "Comprova que la ubicació del mòbil estigui activada o torna-ho a provar a l’aire lliure.",
  },
  errors: {},
};
