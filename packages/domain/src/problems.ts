import { LIMITS } from '@ironcue/domain/limits';

function span({ min, max }: { min: number; max: number }): string {
  return `${min} to ${max}`;
}

/**
 * Why input is refused. Schemas and API errors carry the code; the server
 * sends this sentence with it and the app uses the table as its English text.
 */
export const PROBLEMS = {
  required: 'Fill this in.',
  not_a_number: 'Enter a number, such as 62.5.',
  not_whole: 'Enter a whole number.',
  bad_id:
    'An id is 1 to 100 letters, digits, dots, colons, dashes or underscores.',
  bad_instant: 'Use a date and time such as 2027-01-07T18:30:00.000Z.',
  bad_date: 'Use a real date, such as 2027-01-07.',
  bad_text: 'This text has a character that cannot be stored.',
  duplicate_id: 'Each exercise in a workout needs its own id.',
  repeated_id: 'An earlier record has the same id.',
  no_session: 'Its workout is missing or could not be read.',
  weight_range: `Weight must be 0 to ${LIMITS.weightKg} kg.`,
  reps_range: `Reps must be 0 to ${LIMITS.reps}.`,
  rep_span: 'The top of a rep range cannot be below its start.',
  rpe_range: 'RPE must be 1 to 10.',
  seconds_range: 'A set can last up to 24 hours.',
  metres_range: `Distance must be 0 to ${LIMITS.metres / 1000} km.`,
  rest_range: `Rest can be up to ${LIMITS.restSeconds / 60} minutes.`,
  sets_range: `Sets must be 1 to ${LIMITS.targetSets}.`,
  percent_range: `A percentage must be 1 to ${LIMITS.targetPercent}.`,
  bpm_range: `Heart rate must be ${span(LIMITS.bpm)} bpm.`,
  bad_samples: 'These heart-rate samples could not be read.',
  name_length: `A name can have up to ${LIMITS.name} characters.`,
  note_length: `This text can have up to ${LIMITS.note} characters.`,
  template_name: `A name needs 1 to ${LIMITS.templateName} characters.`,
  template_exercises: `A template holds at most ${LIMITS.templateExercises} exercises.`,
  session_exercises: `A workout holds at most ${LIMITS.sessionExercises} exercises.`,
  session_sets: `A workout holds at most ${LIMITS.sessionSets} sets.`,
  end_before_start: 'The end cannot be before the start.',
  bad_time_of_day: 'Enter a time, such as 7:30.',
  future_date: 'The date cannot be in the future.',
  future_time: 'This time is still to come.',
  no_done_set: 'A workout needs at least one ticked set.',
  body_weight_range: `Body weight must be ${span(LIMITS.bodyWeightKg)} kg.`,
  body_fat_range: `Body fat must be ${span(LIMITS.bodyFatPct)}%.`,
  waist_range: `Waist must be ${span(LIMITS.waistCm)} cm.`,
  body_stat_empty: 'Enter at least one measurement.',
  set_moved: 'A set cannot move to another workout.',
  muscle_required: 'Choose the muscle that it works most.',
  exercise_name_taken: 'An exercise with this name already exists.',
  exercise_name_archived:
    'You archived an exercise with this name. You’ll find it under Custom.',
  built_in_exercise: 'Built-in exercises cannot be changed.',
  clock_ahead: 'This change is dated in the future. Check the device’s clock.',

  bad_email: 'Enter an e-mail address, such as you@example.com.',
  email_taken: 'An account with this e-mail address already exists.',
  password_length: `A password needs ${span(LIMITS.password)} characters.`,
  wrong_credentials: 'That e-mail address and password don’t match.',
  wrong_password: 'That password isn’t right.',
  bad_code: 'Enter the six digits from the e-mail.',
  wrong_code: 'That code is wrong or has expired.',
  bad_username: `A username is ${span(LIMITS.username)} letters, digits, dots, dashes or underscores.`,
  username_taken: 'That username is taken.',
  display_name: `A name needs 1 to ${LIMITS.displayName} characters.`,
  bad_time_zone: 'Use a time zone name, such as Europe/Lisbon.',
  nothing_to_change: 'Enter a new e-mail address or a new password.',
  role_linked: 'Unlink from your trainer or clients before changing your role.',

  weeks_range: `A programme has 1 to ${LIMITS.programmeWeeks} weeks.`,
  day_range: 'A day of the week is 1 to 7.',
  load_range: `Load must be ${span(LIMITS.loadPercent)}%.`,
  week_outside: 'This week is past the end of the programme.',
  day_taken: 'A day of a programme holds one workout.',
  programme_empty: 'Add a workout to this programme first.',
  programme_template:
    'This programme uses a template that no longer exists. Replace it first.',
  bad_invite:
    'An invite code is six letters and digits, without I, L, O, 0 or 1.',
  invite_wrong: 'That invite code isn’t right. Check it with your trainer.',
  invite_used:
    'That invite code has been used. Ask your trainer for a new one.',
  invite_expired:
    'That invite code has expired. Ask your trainer for a new one.',
  invite_taken: 'That invite code is taken. Make another.',
  too_many_invites: `You can have ${LIMITS.openInvites} open invites. Revoke one first.`,
  already_linked: 'You already have a trainer. Unlink from them first.',
  trainer_as_client:
    'A trainer’s account cannot be a client. Change your role first.',
  not_your_client: 'You can assign workouts only to your own clients.',
  clients_range: `Choose 1 to ${LIMITS.assignClients} clients.`,
  too_many_assignments: `You can assign up to ${LIMITS.assignWorkouts} workouts, or 32 MB of them, at once. Choose fewer clients.`,
  assignment_done: 'This workout is already done.',
  trainers_assignment: 'Only your trainer can move or cancel this workout.',
  not_in_programme: 'This workout is not part of a programme.',
  shift_range: `A programme can move by up to ${LIMITS.shiftDays} days.`,
  one_source: 'Name either a template or a programme.',

  nothing_to_adjust: 'Suggest a weight, a number of reps or both.',
  proposal_expired: 'That set is done, or the suggestion no longer applies.',
  workout_ended: 'This workout has ended.',
  session_cues: `A workout holds at most ${LIMITS.sessionCues} messages and suggestions.`,
  message_too_large: `A socket message can be at most ${LIMITS.socketMessageBytes / 1024} KB.`,

  username_unknown: 'No one has that username. Check the spelling.',
  own_username: 'That’s your own username.',
  request_repeated: 'You’ve already sent them a request.',
  already_friends: 'You’re already friends.',
  user_blocked: 'You blocked this person. Unblock them first.',
  too_many_friends: `An account can have ${LIMITS.friends} friends.`,
  too_many_friend_requests: `You can have ${LIMITS.openFriendRequests} requests waiting. Cancel one first.`,

  goal_length: `A goal needs 1 to ${LIMITS.aiGoal} characters.`,
  days_range: 'Choose 1 to 7 days a week.',
  ai_weeks_range: `Choose 1 to ${LIMITS.aiWeeks} weeks.`,
  equipment_required: 'Choose at least one kind of equipment.',
  no_model: 'This server has no AI model set up.',
  bad_programme: "Couldn't build a programme, try again",
  model_timeout: "Couldn't build a programme, try again",

  malformed: 'The request could not be read.',
  bad_cursor: 'Use a cursor from an earlier reply, or leave it out.',
  unauthorized: 'Sign in to continue.',
  forbidden: 'Your account cannot do this.',
  not_found: 'That could not be found.',
  too_large: 'A request can be at most 1 MB.',
  too_many_changes: `A push holds at most ${LIMITS.pushChanges} changes.`,
  invalid: 'Some values are not valid.',
  rate_limited: 'Too many tries. Wait a while, then try again.',
  unavailable: 'The server is unavailable. Try again shortly.',
  internal: 'Something went wrong on our side. Try again.'
} as const;

export type Problem = keyof typeof PROBLEMS;

export function isProblem(code: string): code is Problem {
  return Object.hasOwn(PROBLEMS, code);
}

/** Zod's error option, with the code checked by the compiler. */
export function because(problem: Problem): { error: Problem } {
  return { error: problem };
}

/** The sentence for a zod issue's message, which is a code or zod's own text. */
export function explain(message: string): string {
  return isProblem(message) ? PROBLEMS[message] : message;
}

/** Thrown when a rule refuses an action; `field` names the input at fault. */
export class Refusal extends Error {
  readonly problem: Problem;
  readonly field: string | undefined;

  constructor(problem: Problem, field?: string) {
    super(PROBLEMS[problem]);
    this.problem = problem;
    this.field = field;
  }
}
