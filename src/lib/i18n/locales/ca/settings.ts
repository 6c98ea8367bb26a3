import type { settings as english } from "@/lib/i18n/locales/en/settings";

export const settings: typeof english = {
  title: "Configuració",
  offline: "Els canvis s’enviaran després",
  app: {
    title: "Aplicació",
    language: "Llengua",
    theme: "Tema",
    themes: {
      dark: "Fosc",
      light: "Clar",
      system: "Com el mòbil",
    },
  },
  homeCity: {
    label: "La teva ciutat",
    none: "Cap",
    search: "Cerca una ciutat",
    hint: "El mapa s’obre aquí quan no sap on ets. Només tu la pots veure.",
    noResults: "Cap ciutat no coincideix amb «{{query}}». Prova’n una de propera més gran.",
    remove: "Treu {{city}}",
  },
  moderation: {
    title: "Moderació",
  },
  privacy: {
    title: "Privadesa",
    publicProfile: "Perfil públic",
    publicHint: "Tothom pot veure la teva galeria de murals",
    privateHint: "Només veuen la teva galeria els seguidors que acceptis",
    notApplied: "No s’aplicarà fins que s’enviï",
    showLocation: "Mostra la meva ubicació a les publicacions",
    showLocationHint: "Si ho desactives, només es veu el carrer",
  },
  storage: {
    title: "Emmagatzematge",
    cache: "Contingut sense connexió",
    usage: "{{used}} de {{limit}}",
    clear: "Buida",
    clearTitle: "Vols buidar la memòria cau?",
    clearMessage:
      "Els murals, les rutes i els mapes necessitaran connexió per tornar-se a carregar. Els preferits i el que quedi per enviar es conserven.",
    clearAction: "Buida la memòria cau",
    cleared: "S’ha buidat la memòria cau",
  },
  notifications: {
    title: "Avisa’m de",
    new_mural: "Murals nous",
    new_route: "Rutes noves",
    comment: "Comentaris",
    like: "M’agrada",
    follow: "Seguidors nous",
    follow_request: "Sol·licituds de seguiment",
    credit: "Obres que m’atribueixen",
  },
  account: {
    title: "Compte",
    export: "Baixa les meves dades",
    exportHint: "Les teves publicacions, fotos i activitat en un arxiu",
    exporting: "S’està preparant l’arxiu…",
  },
  about: {
    title: "Informació",
    terms: "Condicions d’ús",
    privacy: "Política de privadesa",
    contact: "Contacte",
    mapData: "Dades del mapa",
    mapAttribution: "© Col·laboradors d’OpenStreetMap, GeoNames, GSHHG",
    version: "Versió",
  },
  signOut: {
    action: "Tanca la sessió",
    title: "Vols tancar la sessió?",
    message: "Els esborranys i el contingut sense connexió s’eliminaran d’aquest mòbil.",
    unsentWarning_one: "Queda {{count}} canvi per enviar. Si tanques la sessió ara, es perdrà.",
    unsentWarning_other:
      "Queden {{count}} canvis per enviar. Si tanques la sessió ara, es perdran.",
    discardAction: "Descarta i tanca la sessió",
  },
  deletion: {
    title: "Elimina el compte",
    heading: "No es pot desfer",
    message:
      "S’eliminaran el teu perfil, les rutes, els comentaris, els m’agrada, els preferits, els seguidors i les atribucions, i es tancarà la sessió a tots els dispositius.",
    murals: "I els teus murals?",
    delete: {
      label: "Elimina els meus murals",
      hint: "Desapareixen del mapa, amb les fotos i els comentaris.",
      confirmation: "El teu compte i tots els teus murals s’eliminaran per sempre.",
    },
    anonymize: {
      label: "Conserva’ls, sense el meu nom",
      hint: "Els murals públics continuen al mapa. Els altres s’eliminen.",
      confirmation:
        "El teu compte s’eliminarà per sempre. Els murals públics es queden i ja no els podràs editar.",
    },
    exportTitle: "Abans, desa’n una còpia",
    action: "Elimina el meu compte",
    confirmTitle: "Vols eliminar el compte?",
    confirmAction: "Elimina’l per sempre",
    done: "S’ha eliminat el teu compte.",
  },
  profile: {
    title: "Edita el perfil",
    addPhoto: "Afegeix una foto",
    changePhoto: "Canvia la foto",
    library: "Tria de la galeria",
    camera: "Fes una foto",
    photoUnreadable: "No s’ha pogut obrir aquesta foto. Prova’n una altra.",
    cameraDeniedMessage:
      "Murada necessita la càmera per fer la teva foto de perfil. Dona-li permís a la configuració del mòbil o tria una foto de la galeria.",
    name: "Nom",
    nameTooShort: "El nom ha de tenir 2 caràcters com a mínim.",
    handle: "Nom d’usuari",
    handleHint: "Forma part de l’enllaç al teu perfil.",
    bio: "Biografia",
    bioPlaceholder: "Què pintes o què busques?",
    artist: "Soc artista",
    artistHint: "Mostra la insígnia d’artista i permet que t’atribueixin murals",
    offline: "Per desar cal connexió",
    saved: "S’ha desat el perfil",
  },
  recovery: {
    title: "Alguna cosa ha fallat",
    message: "S’ha produït un error. El teu compte i el que quedi per enviar no s’han perdut.",
    restart: "Buida la memòria cau i reinicia",
  },
  errors: {
    handle_taken: "Aquest nom d’usuari ja està en ús. Prova’n un altre.",
    handle_invalid:
      "Fes servir de 3 a 30 caràcters: lletres sense accents, xifres o guions baixos. Hi pot haver punts al mig.",
  },
};
