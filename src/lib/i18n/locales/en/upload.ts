export const upload = {
  errors: {},
};
