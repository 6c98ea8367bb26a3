import type { auth as english } from "@/lib/i18n/locales/en/auth";

export const auth: typeof english = {
  signIn: {
    tagline: "La ciutat és\nla galeria.",
    email: "Correu electrònic",
    emailPlaceholder: "tu@exemple.cat",
    emailRequired: "Escriu el teu correu electrònic.",
    emailInvalid: "Aquest correu no sembla vàlid. Revisa’l.",
    sendLink: "Envia’m un enllaç d’accés",
    apple: "Continua amb Apple",
    google: "Continua amb Google",
    browse: "Primer, fes-hi un cop d’ull",
    legalNotice: "Si continues, acceptes:",
  },
  code: {
    title: "Revisa el correu",
    message: "Obre l’enllaç d’accés que hem enviat a",
    label: "O escriu el codi de sis xifres",
    hint: "Caduca al cap de 15 minuts. No t’arriba? Mira el correu brossa.",
    incomplete: "El codi té sis xifres.",
    resend: "Envia un altre correu",
    resendIn: "Envia un altre correu d’aquí a {{seconds}} s",
    resent: "T’hem enviat un altre correu.",
  },
  link: {
    progress: "S’està iniciant la sessió",
    expiredTitle: "Aquest enllaç ha caducat",
    expiredMessage: "Un enllaç d’accés serveix un sol cop, durant 15 minuts.",
    requestNew: "Demana un altre enllaç",
    errorTitle: "No s’ha pogut iniciar la sessió",
    signedInTitle: "Ja has iniciat la sessió",
    signedInMessage:
      "Per fer servir un altre compte, tanca la sessió a Configuració i torna a obrir l’enllaç.",
    continue: "Continua",
  },
  guest: {
    titles: {
      like: "Inicia la sessió per dir que t’agrada",
      save: "Inicia la sessió per desar",
      follow: "Inicia la sessió per seguir",
      comment: "Inicia la sessió per comentar",
      post: "Inicia la sessió per publicar",
      report: "Inicia la sessió per denunciar",
      other: "Inicia la sessió per continuar",
    },
    message: "És gratuït i no cal contrasenya. Després tornaràs just on eres.",
  },
  errors: {
    code_incorrect: "El codi no és correcte. Revisa el correu i torna-ho a provar.",
    code_expired: "El codi ha caducat o has esgotat els intents. Demana un altre correu.",
    account_suspended: "Aquest compte està suspès per incomplir les condicions d’ús.",
    email_in_use: "Ja hi ha un compte amb aquest correu. Entra amb un enllaç d’accés.",
    email_unverified: "Aquest compte no té cap correu verificat. Entra amb un enllaç d’accés.",
    id_token_invalid: "No hem pogut confirmar aquest compte. Torna-ho a provar.",
    provider_disabled: "Aquest mètode d’accés està desactivat. Fes servir un enllaç per correu.",
    provider_unavailable:
      "Aquest servei no respon. Torna-ho a provar o fes servir un enllaç per correu.",
    link_expired: "L’enllaç ha caducat o ja s’ha fet servir. Demana’n un altre.",
    session_expired: "La sessió ha caducat. Torna a iniciar la sessió.",
    token_not_valid: "No hem pogut confirmar la teva sessió. Torna a iniciar la sessió.",
  },
};
