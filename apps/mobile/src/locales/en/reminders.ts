export const reminders = {
  due_one: 'Workout due today',
  due_other: '{{count, number}} workouts due today'
} as const;
