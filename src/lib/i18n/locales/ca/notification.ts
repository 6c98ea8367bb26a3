import type { notification as english } from "@/lib/i18n/locales/en/notification";

export const notification: typeof english = {
  title: "Notificacions",
  errorTitle: "Les notificacions no s’han carregat",
  unread_one: "Notificacions, {{count}} sense llegir",
  unread_other: "Notificacions, {{count}} sense llegir",
  markRead: "Ja les he vist",
  sections: {
    unread: "Noves",
    read: "Anteriors",
  },
  emptyTitle: "Tot tranquil",
  emptyMessage: "Aquí veuràs obres noves, comentaris, m’agrada i seguidors.",
  types: {
    new_mural: "<b>{{name}}</b> ha afegit <b>{{title}}</b>",
    new_credited_mural: "<b>{{name}}</b> té una obra nova: <b>{{title}}</b>",
    new_route: "<b>{{name}}</b> ha creat <b>{{title}}</b>",
    comment: "<b>{{name}}</b> ha comentat <b>{{title}}</b>",
    like: "A <b>{{name}}</b> li agrada <b>{{title}}</b>",
    follow: "<b>{{name}}</b> ha començat a seguir-te",
    follow_request: "<b>{{name}}</b> et vol seguir",
    credit: "<b>{{name}}</b> t’ha atribuït <b>{{title}}</b>",
  },
  removeCredit: "Treu l’autoria",
  requests: {
    title: "Sol·licituds de seguiment",
    approve: "Accepta",
    decline: "Rebutja",
    approveName: "Accepta {{name}}",
    declineName: "Rebutja {{name}}",
    approved: "Acceptada",
    declined: "Rebutjada",
    emptyTitle: "No hi ha sol·licituds",
    emptyMessage: "Mentre el teu perfil sigui privat, aquí acceptes cada seguidor nou.",
  },
  errors: {},
};
