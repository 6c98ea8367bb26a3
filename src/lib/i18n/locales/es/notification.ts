import type { notification as english } from "@/lib/i18n/locales/en/notification";

export const notification: typeof english = {
  title: "Notificaciones",
  errorTitle: "Las notificaciones no se han cargado",
  unread_one: "Notificaciones, {{count}} sin leer",
  unread_other: "Notificaciones, {{count}} sin leer",
  markRead: "Marcar leídas",
  sections: {
    unread: "Nuevas",
    read: "Anteriores",
  },
  emptyTitle: "Todo tranquilo",
  emptyMessage: "Aquí verás obras nuevas, comentarios, me gusta y seguidores.",
  types: {
    new_mural: "<b>{{name}}</b> ha añadido <b>{{title}}</b>",
    new_credited_mural: "Nueva obra de <b>{{name}}</b>: <b>{{title}}</b>",
    new_route: "<b>{{name}}</b> ha creado <b>{{title}}</b>",
    comment: "<b>{{name}}</b> ha comentado en <b>{{title}}</b>",
    like: "A <b>{{name}}</b> le gusta <b>{{title}}</b>",
    follow: "<b>{{name}}</b> ha empezado a seguirte",
    follow_request: "<b>{{name}}</b> quiere seguirte",
    credit: "<b>{{name}}</b> te ha atribuido <b>{{title}}</b>",
  },
  removeCredit: "Quitar la autoría",
  requests: {
    title: "Solicitudes de seguimiento",
    approve: "Aceptar",
    decline: "Rechazar",
    approveName: "Aceptar a {{name}}",
    declineName: "Rechazar a {{name}}",
    approved: "Aceptada",
    declined: "Rechazada",
    emptyTitle: "No hay solicitudes",
    emptyMessage: "Mientras tu perfil sea privado, aquí aceptas a cada nuevo seguidor.",
  },
  errors: {},
};
