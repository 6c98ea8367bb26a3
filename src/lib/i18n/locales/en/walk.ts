export const walk = {
  errors: {},
};
