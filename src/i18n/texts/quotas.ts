export const en = {
  quotas: {},
  errors: {},
};

export const de: typeof en = {
  quotas: {},
  errors: {},
};
