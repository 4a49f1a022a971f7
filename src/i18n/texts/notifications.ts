export const en = {
  notifications: {},
  errors: {},
};

export const de: typeof en = {
  notifications: {},
  errors: {},
};
