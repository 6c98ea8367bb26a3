export const feed = {
  errors: {},
};
