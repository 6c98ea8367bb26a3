import type { notification as english } from "@/lib/i18n/locales/en/notification";

export const notification: typeof english = {
  title: "Notificacions",
  errorTitle: "No s’han pogut carregar les notificacions",
  unread_one: "Notificacions, {{count}} sense llegir",
  unread_other: "Notificacions, {{count}} sense llegir",
  markRead: "Marca com a llegides",
  sections: {
    unread: "Noves",
    read: "Anteriors",
  },
  emptyTitle: "Tot tranquil",
  emptyMessage: "Aquí veuràs obres noves, comentaris, m’agrada i seguidors.",
  types: {
    new_mural: "{{name}} ha afegit {{title}}",
    new_credited_mural: "{{name}} té una obra nova: {{title}}",
    new_route: "{{name}} ha creat la ruta {{title}}",
    comment: "{{name}} ha comentat {{title}}",
    like: "A {{name}} li agrada {{title}}",
    follow: "{{name}} ha començat a seguir-te",
    follow_request: "{{name}} et vol seguir",
    credit: "{{name}} t’ha atribuït l’obra {{title}}",
  },
  quotedComment: "«{{text}}»",
  removeCredit: "Treu l’atribució",
  creditRemoved: "Atribució retirada",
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
};
