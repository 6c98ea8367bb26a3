import type { feed as english } from "@/lib/i18n/locales/en/feed";

export const feed: typeof english = {
  errorTitle: "No se han podido cargar las novedades",
  newItems: "Hay novedades",
  activity: {
    mural: "{{name}} ha añadido un mural",
    credit: "Nueva obra de {{name}}",
    route: "{{name}} ha creado una ruta",
  },
  like_one: "Me gusta {{title}}, {{count}} en total",
  like_other: "Me gusta {{title}}, {{count}} en total",
  comments_one: "{{count}} comentario en {{title}}",
  comments_other: "{{count}} comentarios en {{title}}",
  save: "Guardar {{title}}",
  prompt: {
    title: "Sigue a artistas para ver su obra",
    message: "Aquí verás los murales y las rutas que publiquen.",
    action: "Buscar",
  },
  quiet: {
    title: "Aún no hay novedades",
    message: "La gente a la que sigues todavía no ha publicado nada.",
  },
  guestMessage: "Inicia sesión y aquí verás los murales y las rutas que publiquen.",
};
