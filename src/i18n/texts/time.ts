export const en = {
  time: {},
  errors: {},
};

export const de: typeof en = {
  time: {},
  errors: {},
};
