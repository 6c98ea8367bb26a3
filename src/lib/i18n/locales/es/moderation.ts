import type { moderation as english } from "@/lib/i18n/locales/en/moderation";

export const moderation: typeof english = {
  reasons: {
    spam: "Spam",
    offensive: "Ofensivo",
    wrong_location: "Ubicación incorrecta",
    other: "Otro motivo",
  },
  targets: {
    mural: "Mural",
    route: "Ruta",
    comment: "Comentario",
    user: "Cuenta",
  },
  report: {
    titles: {
      mural: "Denunciar este mural",
      route: "Denunciar esta ruta",
      comment: "Denunciar este comentario",
      user: "Denunciar esta cuenta",
    },
    message: "El equipo de moderación lo revisará. Tu denuncia es anónima.",
    reasonLabel: "Motivo",
    reasonError: "Elige un motivo.",
    noteLabel: "Nota",
    optionalNoteLabel: "Nota (opcional)",
    notePlaceholder: "¿Qué debería saber el equipo de moderación?",
    noteError: "Explica en pocas palabras qué pasa.",
    send: "Enviar denuncia",
    sent: "Gracias. El equipo de moderación lo revisará.",
    queued: "Gracias. Tu denuncia se enviará cuando tengas conexión.",
  },
  queue: {
    title: "Cola de denuncias",
    swipeHint: "Desliza a la derecha para descartar, a la izquierda para ocultar",
    reportCount_one: "{{count}} denuncia",
    reportCount_other: "{{count}} denuncias",
    hidden: "Oculto por ahora",
    visible: "Aún visible",
    offline: "Para decidir hace falta conexión",
    loadError: "No se han podido cargar las denuncias",
    emptyTitle: "Todo en orden",
    emptyMessage: "Aquí aparecen los murales, rutas, comentarios y cuentas denunciados.",
    refresh: "Volver a comprobar",
  },
  decisions: {
    hide: "Ocultar",
    dismiss: "Descartar",
  },
  outcomes: {
    hide: "Oculto para la comunidad",
    dismiss: "Denuncias descartadas",
    suspend: "Cuenta suspendida",
  },
  hiding: {
    title: "¿Ocultar este contenido?",
    message: "Los demás dejarán de verlo. No se puede deshacer desde la aplicación.",
    confirm: "Ocultar para todos",
  },
  suspension: {
    title: "¿Suspender la cuenta @{{handle}}?",
    message:
      "Se cerrará su sesión y no podrá volver a entrar. Sus murales, rutas y comentarios se ocultarán.",
    confirm: "Suspender la cuenta",
  },
  errors: {
    cannot_report_self: "No puedes denunciar tu cuenta ni tu contenido.",
  },
};
