export const en = {
  absences: {},
  errors: {},
};

export const de: typeof en = {
  absences: {},
  errors: {},
};
