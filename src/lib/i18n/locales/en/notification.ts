export const notification = {
  errors: {},
};
