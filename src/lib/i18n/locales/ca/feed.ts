import type { feed as english } from "@/lib/i18n/locales/en/feed";

export const feed: typeof english = {
  errorTitle: "No s’han pogut carregar les novetats",
  newItems: "Hi ha novetats",
  activity: {
    mural: "{{name}} ha afegit un mural",
    credit: "{{name}} té una obra nova",
    route: "{{name}} ha creat una ruta",
  },
  like_one: "M’agrada {{title}}, {{count}} en total",
  like_other: "M’agrada {{title}}, {{count}} en total",
  comments_one: "{{count}} comentari a {{title}}",
  comments_other: "{{count}} comentaris a {{title}}",
  save: "Desa {{title}}",
  prompt: {
    title: "Segueix artistes per veure’n l’obra",
    message: "Aquí veuràs els murals i les rutes que publiquin.",
    action: "Cerca",
  },
  quiet: {
    title: "Encara no hi ha novetats",
    message: "La gent que segueixes encara no ha publicat res.",
  },
  guestMessage: "Inicia la sessió i aquí veuràs els murals i les rutes que publiquin.",
};
