export const en = {
  dashboard: {},
  errors: {},
};

export const de: typeof en = {
  dashboard: {},
  errors: {},
};
