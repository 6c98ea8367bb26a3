import type { map as english } from "@/lib/i18n/locales/en/map";

export const map: typeof english = {
  locate: "Mostra la meva posició",
  location: {
    deniedTitle: "La ubicació està desactivada",
    deniedMessage:
      "Murada necessita la teva ubicació per mostrar on ets. Pots donar-li permís a la configuració o continuar movent el mapa a mà.",
    unavailableTitle: "No et trobem",
    unavailableMessage:
      "Comprova que la ubicació del mòbil estigui activada o torna-ho a provar a l’aire lliure.",
  },
  routes: "Rutes",
  seen: "Vist",
  pin: "Marcador: {{name}}",
  viewMural: "Mostra el mural",
  walkFromHere: "Passeja des d’aquí",
  muralsInView: "Murals a la vista",
  routesInView: "Rutes per aquesta zona",
  muralsHere_one: "{{count}} mural aquí",
  muralsHere_other: "{{count}} murals aquí",
  likes_one: "{{count}} m’agrada",
  likes_other: "{{count}} m’agrada",
  clustered: {
    title_one: "{{total}} mural a la vista",
    title_other: "{{total}} murals a la vista",
    message: "Apropa’t o toca un cercle per veure’ls.",
  },
  empty: {
    title: "Encara no hi ha murals",
    message: "Mou el mapa o afegeix-hi el primer.",
    action: "Afegeix",
  },
  noMatch: {
    title: "Cap resultat aquí",
    message: "Mou el mapa o treu els filtres.",
  },
  noRoutes: {
    title: "Encara no hi ha rutes",
    message: "Mou el mapa o crea la primera.",
    action: "Crea",
  },
  offline: {
    title: "Res desat aquí",
    message: "Aquesta zona necessita connexió.",
  },
  error: {
    murals: "Error de càrrega",
    routes: "Error de càrrega",
    message: "Prova-ho d’aquí a un moment.",
  },
};
