export const profile = {
  errors: {},
};
