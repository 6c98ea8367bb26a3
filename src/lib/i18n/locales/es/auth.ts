import type { auth as english } from "@/lib/i18n/locales/en/auth";

export const auth: typeof english = {
  signIn: {
    tagline: "La ciudad es\nla galería.",
    email: "Correo electrónico",
    emailPlaceholder: "tu@ejemplo.com",
    emailRequired: "Escribe tu correo electrónico.",
    emailInvalid: "Ese correo no parece válido. Revísalo.",
    sendLink: "Enviarme un enlace de acceso",
    apple: "Continuar con Apple",
    google: "Continuar con Google",
    browse: "Echar un vistazo primero",
    legalNotice: "Al continuar aceptas:",
  },
  code: {
    title: "Revisa tu correo",
    message: "Abre el enlace de acceso que hemos enviado a",
    label: "O escribe el código de seis cifras",
    hint: "Caduca en 15 minutos. ¿No te llega? Mira en el correo no deseado.",
    incomplete: "El código tiene seis cifras.",
    resend: "Enviar otro correo",
    resendIn: "Enviar otro correo en {{seconds}} s",
    resent: "Te hemos enviado otro correo.",
  },
  link: {
    progress: "Iniciando sesión",
    expiredTitle: "Este enlace ha caducado",
    expiredMessage: "Un enlace de acceso sirve una sola vez, durante 15 minutos.",
    requestNew: "Pedir otro enlace",
    errorTitle: "No se ha podido iniciar sesión",
    signedInTitle: "Ya has iniciado sesión",
    signedInMessage:
      "Para usar otra cuenta, cierra la sesión en Ajustes y vuelve a abrir el enlace.",
    continue: "Continuar",
  },
  guest: {
    titles: {
      like: "Inicia sesión para dar me gusta",
      save: "Inicia sesión para guardar",
      follow: "Inicia sesión para seguir",
      comment: "Inicia sesión para comentar",
      post: "Inicia sesión para publicar",
      report: "Inicia sesión para denunciar",
      other: "Inicia sesión para continuar",
    },
    message: "Es gratis y no necesitas contraseña. Después volverás justo a donde estabas.",
  },
  errors: {
    code_incorrect: "El código no es correcto. Revisa el correo y vuelve a intentarlo.",
    code_expired: "El código ha caducado o has agotado los intentos. Pide otro correo.",
    account_suspended: "Esta cuenta está suspendida por incumplir las condiciones de uso.",
    email_in_use: "Ya hay una cuenta con este correo. Entra con un enlace de acceso.",
    email_unverified: "Esa cuenta no tiene un correo verificado. Entra con un enlace de acceso.",
    id_token_invalid: "No hemos podido confirmar esa cuenta. Vuelve a intentarlo.",
    provider_disabled: "Este método de acceso está desactivado. Usa un enlace por correo.",
    provider_unavailable:
      "Ese servicio no responde. Vuelve a intentarlo o usa un enlace por correo.",
    link_expired: "El enlace ha caducado o ya se ha usado. Pide otro.",
    session_expired: "Tu sesión ha caducado. Vuelve a iniciar sesión.",
    token_not_valid: "No hemos podido confirmar tu sesión. Vuelve a iniciar sesión.",
  },
};
