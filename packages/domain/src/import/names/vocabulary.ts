import type { Equipment } from '@ironcue/domain/records/exercise';

// All of it is model-labelled. Plurals, case and accents need no entry.

export const EQUIPMENT_WORDS: Partial<Record<Equipment, string>> = {
  barbell: 'barbell, barbel, barre, barra, Langhantel, bilanciere',
  dumbbell: `dumbbell, dumbell, dumbel, dumbbel, haltère, mancuerna, Kurzhantel,
    manubrio, manubri, halter`,
  kettlebell: 'kettlebell, kettle bell',
  machine: 'machine, Maschine, máquina, macchina',
  cable:
    'cable, cable machine, pulley, poulie, polea, Kabel, Kabelzug, cavo, cavi, cabo, polia',
  smithMachine: `Smith, Smith machine, machine Smith, máquina Smith,
    Multipresse, multipower`,
  ezBar:
    'EZ, EZ bar, EZ curl bar, EZ barbell, SZ, SZ-Stange, barre EZ, barra EZ',
  trapBar: 'trap bar, hex bar',
  band: 'band, resistance band, élastique, banda, Widerstandsband',
  bodyweight:
    'bodyweight, body weight, poids du corps, peso corporal, Körpergewicht'
};

/** Our words for a part of a name, and what else people write for it. */
export const SYNONYMS: Record<string, string> = {
  '': `the, with, on, of, weighted, grip, standard, lesté, con peso, gewichtet,
    avec, con, com, mit`,
  and: 'n',
  pullup:
    'pull up, traction, Klimmzug, Klimmzüge, dominada, trazioni, barra fixa',
  chinup: 'chin up',
  pushup:
    'push up, press up, pompe, Liegestütz, Liegestütze, flexiones, flexão',
  situp: 'sit up',
  stepup: 'step up',
  pulldown: `pull down, lat pull down, lat pulldown, lateral pulldown, Latzug,
    tirage poitrine, jalón al pecho, puxada alta`,
  pushdown: `push down, press down, pressdown, triceps pushdown, triceps push down,
    Trizepsdrücken`,
  pullover: 'pull over',
  kickback: 'kick back',
  crossover: 'cross over',
  skullcrusher: 'skull crusher',
  woodchop: 'wood chop, woodchopper, wood chopper',
  overhead: 'over head, OH',
  'bent over': 'bentover',
  'single arm': 'single hand, single handed, single armed, SA',
  'stiff leg': 'stiff legged, straight leg, straight legged',
  'iso lateral': 'isolateral',
  paused: 'pause',
  seated: 'sitting, assis, sentado, sitzend',
  incline: 'inclined, incl, inclinado, inclinata',
  decline: 'declined, decl, declinado, declinata',
  alternating: 'alternate, alt',
  assisted: 'assist, assisté, asistida, assistida, unterstützt',
  reverse: 'rev',
  extension: 'ext, extention',
  fly: 'flie',
  delt: 'deltoid',
  tricep: 'tri, Trizeps',
  abduction: 'abductor',
  adduction: 'adductor',
  ab: 'abdominal',
  deadlift:
    'dead lift, DL, soulevé de terre, Kreuzheben, peso muerto, stacco da terra, levantamento terra',
  romanian: 'roumain, rumänisches, rumano, rumeno, romeno',
  'romanian deadlift': 'RDL',
  'stiff leg deadlift': 'SLDL',
  'overhead press': `OHP, développé militaire, press militar, Überkopfdrücken,
    lento avanti`,
  'shoulder press':
    'presse épaules, Schulterdrücken, Schulterpresse, press de hombros, desenvolvimento',
  'bench press': `benchpress, développé couché, Bankdrücken, press de banca,
    press banca, panca piana, supino`,
  'incline bench press': 'Schrägbankdrücken, panca inclinata',
  squat: 'Kniebeuge, Kniebeugen, sentadilla, agachamento',
  lunge: 'fente, Ausfallschritt, Ausfallschritte, zancada, affondi',
  'leg press':
    'presse à cuisses, Beinpresse, press de piernas, prensa de piernas',
  'leg extension':
    'extension jambes, Beinstrecken, Beinstrecker, extensión de pierna, cadeira extensora',
  'leg curl': 'hamstring curl, Beinbeugen, Beinbeuger, curl de piernas',
  'lateral raise': `side lateral raise, élévation latérale, Seitheben,
    elevación lateral, elevaciones laterales, alzate laterali, elevação lateral`,
  'bicep curl': 'Bizepscurl, curl de bíceps, rosca direta',
  hammer: 'marteau, martillo, martello',
  'bent over row': 'remo inclinado, vorgebeugtes Rudern, remada curvada'
};
