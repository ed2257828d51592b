// Each kind of the owner's data holds values found nowhere else, so that any
// reply or event can be searched for it.

function workout(name: string, weight: number, samples: string) {
  return { text: `mark-${name}`, weight, samples: samples.repeat(5) };
}

export const MARKS = {
  recent: workout('recent', 111.0625, '03a'),
  earlier: workout('earlier', 102.0625, '03b'),
  live: workout('live', 133.0625, '03c'),
  discarded: workout('discarded', 144.0625, '03d'),
  external: workout('external', 155.0625, '03e'),
  autoClosed: workout('autoClosed', 166.0625, '03f'),
  bodyStat: { weight: 77.0625 },
  email: { text: 'mark-email@example.com' },
  plan: { text: 'mark-plan' },
  unusedExercise: { text: 'mark-unusedExercise' },
  assigned: { text: 'mark-assigned' },
  comment: { text: 'mark-comment' },
  fromFormerLink: { text: 'mark-fromFormerLink' }
};

/** Anyone else may see none. */
export const MAY_SEE = {
  owner: Object.keys(MARKS),
  trainer: ['recent', 'earlier', 'live', 'bodyStat', 'assigned', 'comment']
};

export function marksIn(value: unknown) {
  const text = JSON.stringify(value) ?? '';

  return Object.keys(MARKS).filter(kind =>
    Object.values(MARKS[kind]).some(mark => text.includes(String(mark)))
  );
}

export function leakedTo(actor: string, value: unknown) {
  return marksIn(value).filter(kind => !MAY_SEE[actor]?.includes(kind));
}
