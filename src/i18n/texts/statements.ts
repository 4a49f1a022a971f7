export const en = {
  statements: {},
  errors: {},
};

export const de: typeof en = {
  statements: {},
  errors: {},
};
