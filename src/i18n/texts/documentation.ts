export const en = {
  documentation: {},
  errors: {},
};

export const de: typeof en = {
  documentation: {},
  errors: {},
};
