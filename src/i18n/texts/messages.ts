export const en = {
  messages: {},
  errors: {},
};

export const de: typeof en = {
  messages: {},
  errors: {},
};
