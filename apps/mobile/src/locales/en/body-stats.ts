export const bodyStats = {
  measures: { weightKg: 'Weight', bodyFatPct: 'Body fat', waistCm: 'Waist' },
  logged: {
    weightKg: '{{value}}',
    bodyFatPct: '{{value}} body fat',
    waistCm: '{{value}} waist'
  },
  percentSign: '%',
  percent: '{{value}}%',
  measure: 'Measurement',
  date: 'Date',
  log: 'Log',
  add: 'Add measurement',
  edit: 'Edit measurement',
  delete: 'Delete measurement',
  deleted: 'Measurement deleted',
  empty: 'Log your weight, body fat or waist to see how they change.'
} as const;
