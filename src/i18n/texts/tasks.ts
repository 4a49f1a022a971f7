export const en = {
  tasks: {},
  errors: {},
};

export const de: typeof en = {
  tasks: {},
  errors: {},
};
