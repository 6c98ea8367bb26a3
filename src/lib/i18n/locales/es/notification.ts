import type { notification as english } from "@/lib/i18n/locales/en/notification";

export const notification: typeof english = {
  title: "Notificaciones",
  errorTitle: "No se han podido cargar las notificaciones",
  unread_one: "Notificaciones, {{count}} sin leer",
  unread_other: "Notificaciones, {{count}} sin leer",
  markRead: "Marcar como leídas",
  sections: {
    unread: "Nuevas",
    read: "Anteriores",
  },
  emptyTitle: "Todo tranquilo",
  emptyMessage: "Aquí verás obras nuevas, comentarios, me gusta y seguidores.",
  types: {
    new_mural: "{{name}} ha añadido {{title}}",
    new_credited_mural: "Nueva obra de {{name}}: {{title}}",
    new_route: "{{name}} ha creado la ruta {{title}}",
    comment: "{{name}} ha comentado en {{title}}",
    like: "A {{name}} le gusta {{title}}",
    follow: "{{name}} ha empezado a seguirte",
    follow_request: "{{name}} quiere seguirte",
    credit: "{{name}} te ha atribuido la obra {{title}}",
  },
  quotedComment: "«{{text}}»",
  removeCredit: "Quitar la atribución",
  creditRemoved: "Atribución retirada",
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
};
