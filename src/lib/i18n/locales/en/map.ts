export const map = {
  errors: {},
};
