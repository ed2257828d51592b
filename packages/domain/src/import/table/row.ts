import { idSchema } from '@ironcue/domain/fields';
import { keyOf } from '@ironcue/domain/import/cells/text';
import type { DraftBlock, DraftSet } from '@ironcue/domain/import/log.types';
import type { Field } from '@ironcue/domain/import/table/column-names';
import type { Layout } from '@ironcue/domain/import/table/layout';
import { EQUIPMENT, TRACKINGS } from '@ironcue/domain/records/exercise';

const TOTAL = /^(grand |sub)?(total|sum|gesamt|totaal|somme)/i;

function decimalsIn(number: string): number {
  return number === ''
    ? Infinity
    : (/[.,](\d*[1-9])/.exec(number)?.[1]?.length ?? 0);
}

/** A row's cells by what they mean. */
export class Row {
  private readonly layout: Layout;
  private readonly cells: string[];
  readonly line: number;

  constructor(layout: Layout, cells: string[], line: number) {
    this.layout = layout;
    this.cells = cells;
    this.line = line;
  }

  cell(field: Field): string {
    const column = this.layout.columns[field];

    return (column && this.cells[column.index]?.trim()) ?? '';
  }

  /** An empty row, units, totals or the header again: nothing that was logged. */
  isFurniture(): boolean {
    if (/\d/.test(this.cell('date'))) {
      return false;
    }

    const { header, columns } = this.layout;
    const exercise = this.cell('exercise');

    return (
      exercise === header[columns.exercise!.index] ||
      (exercise === '' &&
        (!this.cells.some(cell => /\d/.test(cell)) ||
          this.cells.some(cell => TOTAL.test(cell))))
    );
  }

  linesUp(): boolean {
    const { length } = this.cells;

    return (
      length >= this.layout.leastCells && length <= this.layout.header.length
    );
  }

  /** The set's number, or NaN where a label or nothing stands in its place. */
  position(): number {
    return parseInt(this.cell('position'), 10);
  }

  exercise(): DraftBlock['exercise'] {
    const { readName } = this.layout.source;
    const name = readName(this.cell('exercise'));
    const id = idSchema.safeParse(readName(this.cell('exerciseId'))).data;

    return {
      key: id ?? keyOf(name),
      name: id ? name : name.replace(/\s+/g, ' '),
      category: this.cell('category'),
      stated: {
        id,
        equipment: EQUIPMENT.find(each => each === this.cell('equipment')),
        tracking: TRACKINGS.find(each => each === this.cell('tracking'))
      }
    };
  }

  set(): DraftSet {
    const { columns } = this.layout;
    // Of a weight given in both units, the rounder one is what was typed.
    const weight =
      columns.otherWeight &&
      decimalsIn(this.cell('otherWeight')) < decimalsIn(this.cell('weight'))
        ? 'otherWeight'
        : 'weight';

    return {
      line: this.line,
      id: this.cell('setId'),
      label:
        this.cell('kind') ||
        (Number.isNaN(this.position()) ? this.cell('position') : ''),
      weight: this.cell(weight),
      weightUnit: this.cell('weightUnit') || columns[weight]!.unit,
      reps: this.cell('reps'),
      seconds: this.cell('seconds'),
      distance: this.cell('distance'),
      distanceUnit: this.cell('distanceUnit') || (columns.distance?.unit ?? ''),
      rpe: this.cell('rpe')
    };
  }
}
