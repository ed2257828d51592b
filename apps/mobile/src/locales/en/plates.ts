export const plates = {
  title: 'Plate calculator',
  weight: 'Total weight',
  bar: 'Bar weight',
  available: 'Plates you have',
  perSide: 'Each side: {{plates}}',
  several: '{{count}} × {{size}}',
  emptyBar: 'The bar alone',
  exact: 'Exactly {{total}}',
  under: 'Nearest is {{total}}, {{difference}} under',
  over: 'Nearest is {{total}}, {{difference}} over',
  prompt: 'Enter the total and the bar’s weight.'
} as const;
