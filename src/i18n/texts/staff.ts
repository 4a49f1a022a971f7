export const en = {
  staff: {},
  errors: {},
};

export const de: typeof en = {
  staff: {},
  errors: {},
};
