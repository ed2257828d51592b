export const progress = {
  chart: {
    choice: '{{label}}: {{value}}',
    range: 'Range',
    ranges: {
      month: '1 month',
      quarter: '3 months',
      halfYear: '6 months',
      year: '1 year',
      all: 'All time'
    },
    emptyRange: 'Nothing was logged in this range.',
    showAll: 'Show all time',
    up: 'Up {{amount}} in this range',
    down: 'Down {{amount}} in this range',
    point: '{{value}} on {{date}}',
    summary_one: 'Chart of {{label}}. One entry: {{latest}}.',
    summary_other:
      'Chart of {{label}}. {{count, number}} entries, from {{first}} to {{latest}}. Lowest {{lowest}}. Highest {{highest}}.',
    failed: 'The chart couldn’t be loaded. Check your connection.'
  }
} as const;
