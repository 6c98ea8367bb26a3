export const map = {
  locate: "Show my position",
  location: {
    deniedTitle: "Location is off",
    deniedMessage:
      "Murada needs your location to show where you are. You can allow it in settings, or keep moving the map by hand.",
    unavailableTitle: "We can’t find you",
    unavailableMessage: "Check that your phone’s location is on, or try again outdoors.",
  },
  routes: "Routes",
  seen: "Seen",
  pin: "Pin: {{name}}",
  viewMural: "View mural",
  walkFromHere: "Walk from here",
  muralsInView: "Murals in view",
  routesInView: "Routes around here",
  muralsHere_one: "{{count}} mural here",
  muralsHere_other: "{{count}} murals here",
  likes_one: "{{count}} like",
  likes_other: "{{count}} likes",
  clustered: {
    title_one: "{{total}} mural in view",
    title_other: "{{total}} murals in view",
    message: "Zoom in or tap a circle to see them.",
  },
  empty: {
    title: "No murals here yet",
    message: "Move the map, or add the first.",
    action: "Add one",
  },
  noMatch: {
    title: "No matches here",
    message: "Move the map or clear the filters.",
  },
  noRoutes: {
    title: "No routes here yet",
    message: "Move the map, or make the first.",
    action: "Make one",
  },
  offline: {
    title: "Nothing saved here",
    message: "This area needs a connection.",
  },
  error: {
    murals: "Murals didn’t load",
    routes: "Routes didn’t load",
    message: "Try again in a moment.",
  },
};
