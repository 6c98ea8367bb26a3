export const map = {
  title: "Map",
  locate: "Show my position",
  location: {
    deniedTitle: "Location is off",
    deniedMessage:
      "Murada needs your location to show where you are. You can allow it in settings, or keep moving the map by hand.",
    unavailableTitle: "We can’t find you",
    unavailableMessage: "Check that your phone’s location is on, or try again outdoors.",
  },
  errors: {},
};
