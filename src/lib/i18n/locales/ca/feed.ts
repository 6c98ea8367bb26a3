import type { feed as english } from "@/lib/i18n/locales/en/feed";

export const feed: typeof english = {
  title: "Novetats",
  errorTitle: "Les novetats no s’han carregat",
  newItems: "Hi ha novetats",
  activity: {
    mural: "{{name}} ha afegit un mural",
    credit: "Obra nova: {{name}}",
    route: "{{name}} ha creat una ruta",
  },
  like_one: "M’agrada {{title}}, {{count}} m’agrada",
  like_other: "M’agrada {{title}}, {{count}} m’agrada",
  comments_one: "{{count}} comentari a {{title}}",
  comments_other: "{{count}} comentaris a {{title}}",
  save: "Desa {{title}}",
  prompt: {
    title: "Segueix artistes per veure’n l’obra",
    message: "Els seus murals i rutes nous arribaran aquí.",
    action: "Cerca",
  },
  quiet: {
    title: "Encara no hi ha novetats",
    message: "La gent que segueixes encara no ha publicat res.",
  },
  guestMessage: "Inicia la sessió i els seus murals i rutes nous arribaran aquí.",
  errors: {},
};
