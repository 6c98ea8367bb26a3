import type { feed as english } from "@/lib/i18n/locales/en/feed";

export const feed: typeof english = {
  title: "Novedades",
  errorTitle: "Las novedades no se han cargado",
  newItems: "Hay novedades",
  activity: {
    mural: "{{name}} ha añadido un mural",
    credit: "Nueva obra de {{name}}",
    route: "{{name}} ha creado una ruta",
  },
  like_one: "Me gusta {{title}}, {{count}} me gusta",
  like_other: "Me gusta {{title}}, {{count}} me gusta",
  comments_one: "{{count}} comentario en {{title}}",
  comments_other: "{{count}} comentarios en {{title}}",
  save: "Guardar {{title}}",
  prompt: {
    title: "Sigue a artistas para ver su obra",
    message: "Sus nuevos murales y rutas llegarán aquí.",
    action: "Buscar",
  },
  quiet: {
    title: "Aún no hay novedades",
    message: "La gente a la que sigues todavía no ha publicado nada.",
  },
  guestMessage: "Inicia sesión y sus nuevos murales y rutas llegarán aquí.",
  errors: {},
};
