export const en = {
  files: {},
  errors: {},
};

export const de: typeof en = {
  files: {},
  errors: {},
};
