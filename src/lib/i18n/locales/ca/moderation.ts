import type { moderation as english } from "@/lib/i18n/locales/en/moderation";

export const moderation: typeof english = {
  reasons: {
    spam: "Contingut brossa",
    offensive: "Ofensiu",
    wrong_location: "Ubicació incorrecta",
    other: "Un altre motiu",
  },
  targets: {
    mural: "Mural",
    route: "Ruta",
    comment: "Comentari",
    user: "Compte",
  },
  report: {
    titles: {
      mural: "Denuncia aquest mural",
      route: "Denuncia aquesta ruta",
      comment: "Denuncia aquest comentari",
      user: "Denuncia aquest compte",
    },
    message: "L’equip de moderació ho revisarà. La denúncia és anònima.",
    reasonLabel: "Motiu",
    reasonError: "Tria un motiu.",
    noteLabel: "Nota",
    optionalNoteLabel: "Nota (opcional)",
    notePlaceholder: "Què hauria de saber l’equip de moderació?",
    noteError: "Explica en poques paraules què passa.",
    send: "Envia la denúncia",
    sent: "Gràcies. L’equip de moderació ho revisarà.",
    queued: "Gràcies. La denúncia s’enviarà quan tinguis connexió.",
  },
  queue: {
    title: "Cua de denúncies",
    swipeHint: "Llisca a la dreta per descartar, a l’esquerra per amagar",
    reportCount_one: "{{count}} denúncia",
    reportCount_other: "{{count}} denúncies",
    hidden: "Amagat de moment",
    visible: "Encara visible",
    offline: "Per decidir cal connexió",
    loadError: "No s’han pogut carregar les denúncies",
    emptyTitle: "Tot en ordre",
    emptyMessage: "Aquí apareixen els murals, les rutes, els comentaris i els comptes denunciats.",
    refresh: "Torna-ho a comprovar",
  },
  decisions: {
    hide: "Amaga",
    dismiss: "Descarta",
  },
  outcomes: {
    hide: "Amagat per a la comunitat",
    dismiss: "Denúncies descartades",
    suspend: "Compte suspès",
  },
  hiding: {
    title: "Vols amagar aquest contingut?",
    message: "Els altres ja no el veuran. No es pot desfer des de l’aplicació.",
    confirm: "Amaga’l per a tothom",
  },
  suspension: {
    title: "Vols suspendre el compte @{{handle}}?",
    message:
      "Se li tancarà la sessió i no podrà tornar a entrar. Els seus murals, rutes i comentaris s’amagaran.",
    confirm: "Suspèn el compte",
  },
  errors: {
    cannot_report_self: "No pots denunciar el teu compte ni el teu contingut.",
  },
};
