import type { map as english } from "@/lib/i18n/locales/en/map";

export const map: typeof english = {
  title: "Mapa",
  locate: "Mostrar mi posición",
  location: {
    deniedTitle: "La ubicación está desactivada",
    deniedMessage:
      "Murada necesita tu ubicación para mostrar dónde estás. Puedes permitirla en los ajustes o seguir moviendo el mapa a mano.",
    unavailableTitle: "No te encontramos",
    unavailableMessage:
      "Comprueba que la ubicación del móvil esté activada o prueba de nuevo al aire libre.",
  },
  errors: {},
};
