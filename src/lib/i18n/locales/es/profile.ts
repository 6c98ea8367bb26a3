import type { profile as english } from "@/lib/i18n/locales/en/profile";

export const profile: typeof english = {
  errorTitle: "No se ha podido cargar el perfil",
  share: "Compartir perfil",
  followsYou: "Te sigue",
  private: "Privado",
  seenWorks: "Has visto {{seen}} de {{total}}",
  exploreMap: "Explorar el mapa",
  addRoute: "Crear una ruta",
  findArtists: "Buscar artistas",
  guest: {
    title: "Tu muro empieza aquí",
    message: "Inicia sesión para añadir murales, crear rutas y guardar lo que te gusta.",
  },
  invitation: {
    title: "Hazlo tuyo",
    message: "Te hemos asignado un nombre y un nombre de usuario. Elige los tuyos.",
  },
  stats: {
    murals_one: "Mural",
    murals_other: "Murales",
    followers_one: "Seguidor",
    followers_other: "Seguidores",
    following: "Siguiendo",
  },
  tabs: {
    murals: "Murales",
    routes: "Rutas",
    map: "Mapa",
    seen: "Vistos",
  },
  empty: {
    murals: {
      title: "Aún no hay murales",
      own: "Fotografía un muro que te guste y ponlo en el mapa.",
      other: "Lo que añada {{name}} aparecerá aquí.",
    },
    routes: {
      title: "Aún no hay rutas",
      own: "Une varios murales en un paseo que otros puedan seguir.",
      other: "Las rutas que cree {{name}} aparecerán aquí.",
    },
    seen: {
      title: "Aún no has visto ninguno",
      own: "Marca los murales que visites. Solo tú puedes ver este registro.",
    },
  },
  locked: {
    title: "Este perfil es privado",
    message: "Pide seguir a {{name}} para ver sus murales y rutas.",
    requestedTitle: "Solicitud pendiente",
    requestedMessage: "Verás los murales y las rutas cuando {{name}} la acepte.",
  },
  follow: {
    labels: {
      none: "Seguir",
      pending: "Pendiente",
      accepted: "Siguiendo",
    },
    descriptions: {
      none: "Seguir a {{name}}",
      pending: "Pendiente: has pedido seguir a {{name}}",
      accepted: "Siguiendo a {{name}}",
    },
    unfollowTitle: "¿Dejar de seguir a {{name}}?",
    unfollowMessage: "Este perfil es privado, así que tendrías que volver a pedirlo.",
  },
  followers: {
    title: "Seguidores",
    emptyTitle: "No hay seguidores",
    emptyMessage: "Aquí aparece la gente que sigue a @{{handle}}.",
    ownEmptyMessage: "Aquí aparece la gente que te sigue.",
  },
  following: {
    title: "Siguiendo",
    emptyTitle: "Nadie por aquí",
    emptyMessage: "Aquí aparece la gente a la que sigue @{{handle}}.",
    ownEmptyMessage: "Sigue a artistas para ver sus obras en Novedades.",
  },
  removeFollower: {
    label: "Quitar seguidor",
    description: "Quitar a {{name}} de tus seguidores",
    title: "¿Quitar a {{name}}?",
    message: "Dejará de seguirte y no le avisaremos.",
  },
  block: {
    label: "Bloquear",
    title: "¿Bloquear a {{name}}?",
    message:
      "Dejaréis de seguiros y no veréis los murales, rutas ni comentarios de la otra persona. No le avisaremos.",
    done: "Has bloqueado a {{name}}",
    undoLabel: "Desbloquear",
    undoDescription: "Desbloquear a {{name}}",
    undoMessage: "Volveréis a ver los murales, rutas y comentarios de la otra persona.",
    listTitle: "Cuentas bloqueadas",
    emptyTitle: "No has bloqueado a nadie",
    emptyMessage: "Puedes bloquear a alguien desde el menú de su perfil.",
  },
  favourites: {
    title: "Favoritos",
    emptyTitle: "Aún no has guardado nada",
    saved: "Guardadas",
    followed: "Siguiendo",
    noFollowedTitle: "No sigues ninguna ruta",
    noFollowedMessage: "Sigue una ruta para tenerla aquí y saber cuándo cambia.",
    emptyMurals: "Guarda un mural y lo tendrás contigo, incluso sin conexión.",
    emptyRoutes: "Guarda una ruta y podrás recorrerla sin conexión.",
  },
  content: {
    title: "Mi contenido",
    edit: "Editar {{title}}",
    unsent_one: "{{count}} cambio pendiente de enviar",
    unsent_other: "{{count}} cambios pendientes de enviar",
    states: {
      unpublished: "Esperando las fotos",
      hidden: "En revisión",
      gone: "Desaparecido",
      incomplete: "Le falta una parada",
    },
  },
  errors: {
    cannot_follow_self: "No puedes seguir tu propio perfil.",
    cannot_block_self: "No puedes bloquear tu propio perfil.",
  },
};
