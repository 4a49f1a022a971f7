export const en = {
  notices: {},
  errors: {},
};

export const de: typeof en = {
  notices: {},
  errors: {},
};
