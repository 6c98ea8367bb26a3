import type { map as english } from "@/lib/i18n/locales/en/map";

export const map: typeof english = {
  locate: "Mostrar mi posición",
  location: {
    deniedTitle: "La ubicación está desactivada",
    deniedMessage:
      "Murada necesita tu ubicación para mostrar dónde estás. Puedes darle permiso en los ajustes o seguir moviendo el mapa a mano.",
    unavailableTitle: "No te encontramos",
    unavailableMessage:
      "Comprueba que la ubicación del móvil esté activada o vuelve a intentarlo al aire libre.",
  },
  routes: "Rutas",
  seen: "Visto",
  pin: "Marcador: {{name}}",
  viewMural: "Ver mural",
  walkFromHere: "Pasear desde aquí",
  muralsInView: "Murales a la vista",
  routesInView: "Rutas por esta zona",
  muralsHere_one: "{{count}} mural aquí",
  muralsHere_other: "{{count}} murales aquí",
  likes_one: "{{count}} me gusta",
  likes_other: "{{count}} me gusta",
  clustered: {
    title_one: "{{total}} mural a la vista",
    title_other: "{{total}} murales a la vista",
    message: "Acércate o toca un círculo para verlos.",
  },
  empty: {
    title: "Aún no hay murales",
    message: "Mueve el mapa o añade el primero.",
    action: "Añadir",
  },
  noMatch: {
    title: "Sin resultados aquí",
    message: "Mueve el mapa o quita los filtros.",
  },
  noRoutes: {
    title: "Aún no hay rutas",
    message: "Mueve el mapa o crea la primera.",
    action: "Crear",
  },
  offline: {
    title: "Nada guardado aquí",
    message: "Esta zona necesita conexión.",
  },
  error: {
    murals: "Error de carga",
    routes: "Error de carga",
    message: "Inténtalo en un momento.",
  },
};
