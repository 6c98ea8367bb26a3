import type { settings as english } from "@/lib/i18n/locales/en/settings";

export const settings: typeof english = {
  title: "Ajustes",
  offline: "Los cambios se enviarán luego",
  app: {
    title: "Aplicación",
    language: "Idioma",
    theme: "Tema",
    themes: {
      dark: "Oscuro",
      light: "Claro",
      system: "Como el móvil",
    },
  },
  homeCity: {
    label: "Tu ciudad",
    none: "Ninguna",
    search: "Busca una ciudad",
    hint: "El mapa se abre aquí cuando no sabe dónde estás. Solo tú puedes verla.",
    noResults: "Ninguna ciudad coincide con «{{query}}». Prueba con una cercana más grande.",
    remove: "Quitar {{city}}",
  },
  moderation: {
    title: "Moderación",
  },
  privacy: {
    title: "Privacidad",
    publicProfile: "Perfil público",
    publicHint: "Cualquiera puede ver tu galería de murales",
    privateHint: "Solo ven tu galería los seguidores que aceptes",
    notApplied: "No se aplicará hasta que se envíe",
    showLocation: "Mostrar mi ubicación en las publicaciones",
    showLocationHint: "Si lo desactivas, solo se ve la calle",
  },
  storage: {
    title: "Almacenamiento",
    cache: "Contenido sin conexión",
    usage: "{{used}} de {{limit}}",
    clear: "Vaciar",
    clearTitle: "¿Vaciar la caché?",
    clearMessage:
      "Los murales, las rutas y los mapas necesitarán conexión para volver a cargarse. Tus favoritos y lo que quede por enviar se conservan.",
    clearAction: "Vaciar la caché",
    cleared: "Caché vaciada",
  },
  notifications: {
    title: "Avísame de",
    new_mural: "Murales nuevos",
    new_route: "Rutas nuevas",
    comment: "Comentarios",
    like: "Me gusta",
    follow: "Seguidores nuevos",
    follow_request: "Solicitudes de seguimiento",
    credit: "Obras que me atribuyen",
  },
  account: {
    title: "Cuenta",
    export: "Descargar mis datos",
    exportHint: "Tus publicaciones, fotos y actividad en un archivo",
    exporting: "Preparando tu archivo…",
  },
  about: {
    title: "Información",
    terms: "Condiciones de uso",
    privacy: "Política de privacidad",
    contact: "Contacto",
    mapData: "Datos del mapa",
    mapAttribution: "© Colaboradores de OpenStreetMap, GeoNames, GSHHG",
    version: "Versión",
  },
  signOut: {
    action: "Cerrar sesión",
    title: "¿Cerrar sesión?",
    message: "Tus borradores y el contenido sin conexión se eliminarán de este móvil.",
    unsentWarning_one: "Queda {{count}} cambio por enviar. Si cierras la sesión ahora, se perderá.",
    unsentWarning_other:
      "Quedan {{count}} cambios por enviar. Si cierras la sesión ahora, se perderán.",
    discardAction: "Descartar y cerrar sesión",
  },
  deletion: {
    title: "Eliminar la cuenta",
    heading: "No se puede deshacer",
    message:
      "Se eliminarán tu perfil, tus rutas, comentarios, me gusta, favoritos, seguidores y atribuciones, y se cerrará tu sesión en todos los dispositivos.",
    murals: "¿Y tus murales?",
    delete: {
      label: "Eliminar mis murales",
      hint: "Desaparecen del mapa, con sus fotos y comentarios.",
      confirmation: "Tu cuenta y todos tus murales se eliminarán para siempre.",
    },
    anonymize: {
      label: "Conservarlos, sin mi nombre",
      hint: "Los murales públicos siguen en el mapa. Los demás se eliminan.",
      confirmation:
        "Tu cuenta se eliminará para siempre. Tus murales públicos se quedan y ya no podrás editarlos.",
    },
    exportTitle: "Antes, guarda una copia",
    action: "Eliminar mi cuenta",
    confirmTitle: "¿Eliminar tu cuenta?",
    confirmAction: "Eliminar para siempre",
    done: "Tu cuenta se ha eliminado.",
  },
  profile: {
    title: "Editar el perfil",
    addPhoto: "Añadir una foto",
    changePhoto: "Cambiar la foto",
    library: "Elegir de la galería",
    camera: "Hacer una foto",
    photoUnreadable: "No se ha podido abrir esa foto. Prueba con otra.",
    cameraDeniedMessage:
      "Murada necesita la cámara para hacer tu foto de perfil. Dale permiso en los ajustes del móvil o elige una foto de la galería.",
    name: "Nombre",
    nameTooShort: "Tu nombre debe tener al menos 2 caracteres.",
    handle: "Nombre de usuario",
    handleHint: "Forma parte del enlace a tu perfil.",
    bio: "Biografía",
    bioPlaceholder: "¿Qué pintas o qué buscas?",
    artist: "Soy artista",
    artistHint: "Muestra la insignia de artista y permite que te atribuyan murales",
    offline: "Para guardar hace falta conexión",
    saved: "Perfil guardado",
  },
  recovery: {
    title: "Algo ha fallado",
    message: "Se ha producido un error. Tu cuenta y lo que quede por enviar están a salvo.",
    restart: "Vaciar la caché y reiniciar",
  },
  errors: {
    handle_taken: "Ese nombre de usuario ya está en uso. Prueba con otro.",
    handle_invalid:
      "Usa de 3 a 30 caracteres: letras sin acentos, cifras o guiones bajos. Puede llevar puntos en medio.",
  },
};
