export const mural = {
  errors: {},
};
