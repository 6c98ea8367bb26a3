import type { profile as english } from "@/lib/i18n/locales/en/profile";

export const profile: typeof english = {
  errorTitle: "No s’ha pogut carregar el perfil",
  share: "Comparteix el perfil",
  followsYou: "Et segueix",
  private: "Privat",
  seenWorks: "N’has vist {{seen}} de {{total}}",
  exploreMap: "Explora el mapa",
  addRoute: "Crea una ruta",
  findArtists: "Cerca artistes",
  guest: {
    title: "El teu mur comença aquí",
    message: "Inicia la sessió per afegir murals, crear rutes i desar el que t’agrada.",
  },
  invitation: {
    title: "Fes-lo teu",
    message: "T’hem assignat un nom i un nom d’usuari. Tria els teus.",
  },
  stats: {
    murals_one: "Mural",
    murals_other: "Murals",
    followers_one: "Seguidor",
    followers_other: "Seguidors",
    following: "Seguint",
  },
  tabs: {
    murals: "Murals",
    routes: "Rutes",
    map: "Mapa",
    seen: "Vistos",
  },
  empty: {
    murals: {
      title: "Encara no hi ha murals",
      own: "Fotografia un mur que t’agradi i posa’l al mapa.",
      other: "El que afegeixi {{name}} apareixerà aquí.",
    },
    routes: {
      title: "Encara no hi ha rutes",
      own: "Uneix uns quants murals en un passeig que altres puguin seguir.",
      other: "Les rutes que creï {{name}} apareixeran aquí.",
    },
    seen: {
      title: "Encara no n’has vist cap",
      own: "Marca els murals que visitis. Només tu pots veure aquest registre.",
    },
  },
  locked: {
    title: "Aquest perfil és privat",
    message: "Demana seguir {{name}} per veure’n els murals i les rutes.",
    requestedTitle: "Sol·licitud pendent",
    requestedMessage: "Veuràs els murals i les rutes quan {{name}} l’accepti.",
  },
  follow: {
    labels: {
      none: "Segueix",
      pending: "Pendent",
      accepted: "Seguint",
    },
    descriptions: {
      none: "Segueix {{name}}",
      pending: "Pendent: has demanat seguir {{name}}",
      accepted: "Seguint {{name}}",
    },
    unfollowTitle: "Vols deixar de seguir {{name}}?",
    unfollowMessage: "Aquest perfil és privat, així que ho hauries de tornar a demanar.",
  },
  followers: {
    title: "Seguidors",
    emptyTitle: "No hi ha seguidors",
    emptyMessage: "Aquí apareixen els seguidors de @{{handle}}.",
    ownEmptyMessage: "Aquí apareix la gent que et segueix.",
  },
  following: {
    title: "Seguint",
    emptyTitle: "Encara no hi ha ningú",
    emptyMessage: "Aquí apareix la gent que @{{handle}} segueix.",
    ownEmptyMessage: "Segueix artistes per veure’n les obres a Novetats.",
  },
  removeFollower: {
    label: "Treu el seguidor",
    description: "Treu {{name}} dels teus seguidors",
    title: "Vols treure {{name}}?",
    message: "Deixarà de seguir-te i no l’avisarem.",
  },
  block: {
    label: "Bloqueja",
    title: "Vols bloquejar {{name}}?",
    message:
      "Deixareu de seguir-vos i no veureu els murals, les rutes ni els comentaris de l’altra persona. No l’avisarem.",
    done: "Has bloquejat {{name}}",
    undoLabel: "Desbloqueja",
    undoDescription: "Desbloqueja {{name}}",
    undoMessage: "Tornareu a veure els murals, les rutes i els comentaris de l’altra persona.",
    listTitle: "Comptes bloquejats",
    emptyTitle: "No has bloquejat ningú",
    emptyMessage: "Pots bloquejar algú des del menú del seu perfil.",
  },
  favourites: {
    title: "Preferits",
    emptyTitle: "Encara no has desat res",
    saved: "Desades",
    followed: "Seguint",
    noFollowedTitle: "No segueixes cap ruta",
    noFollowedMessage: "Segueix una ruta per tenir-la aquí i saber quan canvia.",
    emptyMurals: "Desa un mural i el tindràs a mà, fins i tot sense connexió.",
    emptyRoutes: "Desa una ruta i la podràs fer sense connexió.",
  },
  content: {
    title: "El meu contingut",
    edit: "Edita {{title}}",
    unsent_one: "{{count}} canvi pendent d’enviar",
    unsent_other: "{{count}} canvis pendents d’enviar",
    states: {
      unpublished: "Esperant les fotos",
      hidden: "En revisió",
      gone: "Desaparegut",
      incomplete: "Li falta una parada",
    },
  },
  errors: {
    cannot_follow_self: "No pots seguir el teu propi perfil.",
    cannot_block_self: "No pots bloquejar el teu propi perfil.",
  },
};
