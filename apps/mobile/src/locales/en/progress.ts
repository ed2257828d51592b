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
    emptyRange: 'Nothing to show in this range.',
    showAll: 'Show all time',
    up: 'Up {{amount}} in this range',
    down: 'Down {{amount}} in this range',
    point: '{{value}} on {{date}}',
    summary_one: 'Chart of {{label}}. One entry: {{latest}}.',
    summary_other:
      'Chart of {{label}}. {{count, number}} entries, from {{first}} to {{latest}}. Lowest {{lowest}}. Highest {{highest}}.',
    failed: 'The chart couldn’t be loaded. Check your connection.'
  },
  panel: 'Progress view',
  panels: {
    strength: 'Strength',
    bests: 'Bests',
    achievements: 'Achievements',
    body: 'Body'
  },
  start: 'Start a workout',
  strength: {
    empty: 'Finish a workout to see how your strength changes.',
    exercise: 'Exercise',
    trend: 'Trend',
    pick: 'Choose an exercise',
    view: 'Measure',
    label: '{{exercise}}, {{view}}',
    nothingCounted:
      'Nothing to chart yet. Warm-ups and failed attempts don’t count.',
    views: {
      volume: 'Volume',
      totalReps: 'Total reps',
      seconds: 'Longest time',
      metres: 'Longest distance'
    },
    shortViews: {
      est1RM: 'Est. 1RM',
      maxWeight: 'Heaviest',
      leastHelp: 'Least help',
      volume: 'Volume',
      maxReps: 'Reps',
      totalReps: 'Total reps',
      seconds: 'Time',
      metres: 'Distance'
    }
  },
  weeks: {
    thisWeek: 'This week',
    volume: 'Volume',
    streak: 'Streak',
    count_one: '{{count, number}} week',
    count_other: '{{count, number}} weeks',
    title: 'By week',
    measure: 'Weekly measure',
    measures: { workouts: 'Workouts', volumeKg: 'Volume ({{unit}})' },
    thousands: '{{value}}k',
    bar: 'Week of {{date}}: {{workouts}}, {{volume}}'
  },
  muscles: {
    title: 'Sets in the last 7 days',
    figure: 'Body map, shaded by the sets listed below',
    none: 'No sets in the last 7 days.',
    untrained: 'Not trained: {{muscles}}.',
    method: 'A set counts as 1 for its main muscle and ½ for each that helps.'
  },
  bests: {
    recent: 'Recent bests',
    seeAll: 'See all',
    seeAllBests: 'See all bests',
    empty: 'Finish a workout with weights or reps to set your first bests.',
    search: 'Search bests',
    noMatch: 'No best for an exercise of that name.',
    clearSearch: 'Clear search'
  },
  achievements: {
    new_one: 'New achievement',
    new_other: 'New achievements',
    tally: '{{unlocked}} of {{total}} unlocked',
    locked: 'Still to come',
    progress: '{{value}} of {{goal}}',
    either: '{{own}} or {{other}}',
    unlockedLabel: '{{name}}. {{task}}. Unlocked {{status}}',
    lockedLabel: '{{name}}. {{task}}. Locked, {{status}}',
    tasks: {
      workouts_one: 'Finish a workout',
      workouts_other: 'Finish {{goal}} workouts',
      daysInWeek: 'Train on {{goal}} days from Monday to Sunday',
      streak: 'Train in {{goal}} Monday-to-Sunday weeks in a row',
      volume: 'Lift {{goal}} in total',
      workoutVolume: 'Lift {{goal}} in one workout',
      reps: 'Do {{goal}} reps in total',
      bests_one: 'Beat your heaviest weight on a lift',
      bests_other: 'Beat a heaviest weight {{goal}} times',
      exercises: 'Do {{goal}} different exercises',
      bench: 'Bench press {{goal}}',
      squat: 'Squat {{goal}}',
      deadlift: 'Deadlift {{goal}}',
      press: 'Overhead press {{goal}}',
      total: 'Squat, bench and deadlift a total of {{goal}}'
    },
    names: {
      workouts_1: 'Day one',
      workouts_10: 'Ten in the book',
      workouts_50: 'Regular',
      workouts_100: 'Century',
      workouts_250: 'Part of the furniture',
      workouts_500: 'Lifer',
      days_in_week_4: 'Full week',
      streak_4: 'A solid month',
      streak_12: 'A full season',
      streak_26: 'Half a year',
      streak_52: 'All year round',
      volume_10t: 'Ten tonnes',
      volume_100t: 'A hundred tonnes',
      volume_1000t: 'A thousand tonnes',
      workout_volume_10t: 'Heavy day',
      reps_10000: 'Well practised',
      bests_1: 'Moving up',
      bests_25: 'On the climb',
      bests_100: 'Record keeper',
      exercises_10: 'Branching out',
      exercises_25: 'All-rounder',
      exercises_50: 'Explorer',
      bench_1_plate: 'One-plate bench',
      bench_2_plates: 'Two-plate bench',
      squat_2_plates: 'Two-plate squat',
      squat_3_plates: 'Three-plate squat',
      deadlift_3_plates: 'Three-plate pull',
      deadlift_4_plates: 'Four-plate pull',
      press_1_plate: 'One-plate press',
      total_1000_lb: 'The 1,000 lb club'
    }
  }
} as const;
