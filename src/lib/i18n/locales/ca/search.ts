import type { search as english } from "@/lib/i18n/locales/en/search";

export const search: typeof english = {
  placeholder: "Murals, artistes, llocs",
  style: "Estil",
  theme: "Tema",
  sorts: {
    newest: "Més recents",
    popular: "Populars",
    nearest: "Més a prop",
  },
  filters: {
    title: "Filtres",
    activeCount_one: "Filtres, {{count}} actiu",
    activeCount_other: "Filtres, {{count}} actius",
    remove: "Treu el filtre: {{label}}",
    distance: "Distància",
    any: "Qualsevol",
    sort: "Ordena per",
    createdFrom: "Creat des de",
    createdUntil: "Creat fins a",
    anyDate: "Qualsevol data",
    fromDate: "Des de: {{date}}",
    untilDate: "Fins a: {{date}}",
    unseen: "Per veure",
    unseenDescription: "Amaga els murals que ja has vist",
    gone: "Inclou els desapareguts",
    goneDescription: "Obres que s’han tapat o retirat",
  },
  origin: {
    user: "Distàncies des de la teva posició",
    mapCenter: "Distàncies des del centre del mapa",
    locate: "Ubica’m",
  },
  errors: {},
};
