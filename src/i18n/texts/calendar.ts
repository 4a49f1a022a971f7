export const en = {
  calendar: {},
  errors: {},
};

export const de: typeof en = {
  calendar: {},
  errors: {},
};
