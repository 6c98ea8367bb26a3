export const route = {
  errors: {},
};
