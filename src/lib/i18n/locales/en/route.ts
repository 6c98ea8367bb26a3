export const route = {
  approximate: "Approximate",
  changed: "Changed",
  incomplete: "Incomplete",
  startDistance: "Starts {{distance}} away",
  stopCount_one: "{{count}} stop",
  stopCount_other: "{{count}} stops",
  errors: {},
};
