export const en = {
  pool: {},
  errors: {},
};

export const de: typeof en = {
  pool: {},
  errors: {},
};
