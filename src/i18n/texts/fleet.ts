export const en = {
  fleet: {},
  errors: {},
};

export const de: typeof en = {
  fleet: {},
  errors: {},
};
