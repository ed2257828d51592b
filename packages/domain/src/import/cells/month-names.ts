import { wordsOf } from '@ironcue/domain/catalogue/words';

// How each month's name starts, with `|` between other forms.
const LANGUAGES = Object.values({
  en: 'jan feb mar apr may jun jul aug sep oct nov dec',
  de: 'jan feb mar|mrz apr mai jun jul aug sep okt nov dez',
  fr: 'jan fev mar avr mai juin juil aou sep oct nov dec',
  es: 'ene feb mar abr may jun jul ago sep|set oct nov dic',
  it: 'gen feb mar apr mag giu lug ago set ott nov dic',
  pt: 'jan fev mar abr mai jun jul ago set out nov dez',
  ca: 'gen feb mar abr mai jun jul ag set oct nov des',
  nl: 'jan feb mrt|maa apr mei jun jul aug sep okt nov dec',
  nordic: 'jan feb mar apr maj|mai jun jul aug sep okt nov dec|des',
  fi: 'tammi helmi maalis huhti touko kesa heina elo syys loka marras joulu',
  pl: 'sty lut mar kwi maj cze lip sie wrz paz lis gru',
  cs: 'led uno bre dub kve cvn|cervna|cerven$ cvc|cervenc|cervenec srp zar rij lis pro',
  hr: 'sij velj ozu tra svi lip srp kol ruj lis stu pro',
  hu: 'jan feb mar apr maj jun jul aug szep okt nov dec',
  ro: 'ian feb mar apr mai iun iul aug sep oct noi|nov dec',
  tr: 'oca sub mar nis may haz tem agu eyl eki kas ara',
  el: 'ιαν φεβ μαρ απρ μαι ιουν ιουλ αυγ σεπ οκτ νοε δεκ',
  ru: 'янв фев мар апр мая|маи июн июл авг сен окт ноя дек',
  uk: 'січ лют бер кві тра чер лип сер вер жов лис гру'
}).map(months =>
  // The Finnish `marras` is November, not a long form of `mar`.
  months.split(' ').map(starts => new RegExp(`^(${starts})(?!ras)`))
);

function monthIn(language: RegExp[], word: string): number {
  return language.findIndex(start => start.test(word)) + 1;
}

/**
 * The month, 1 to 12, of each month name in a file's dates. The language that
 * knows most of them decides: `lip` is July in Polish and June in Croatian.
 */
export function monthsNamedIn(dates: string[]): Map<string, number> {
  const shapes = new Set(dates.map(date => date.replace(/\d+/g, ' ')));
  const words = [...new Set([...shapes].flatMap(wordsOf))];

  return new Map(
    LANGUAGES.map(language =>
      words
        .map((word): [string, number] => [word, monthIn(language, word)])
        .filter(([, month]) => month > 0)
    )
      .reverse()
      .sort((a, b) => a.length - b.length)
      .flat()
  );
}
