import { idSchema } from '@ironcue/domain/fields';

/** Hands out ids, each once, and the same ones whenever a file is read. */
export class Ids {
  private readonly taken = new Map<string, number>();

  /** The id that the file states if it can be used, else one made of `base`. */
  take(base: string, stated = ''): string {
    const usable =
      stated !== '' &&
      !this.taken.has(stated) &&
      idSchema.safeParse(stated).success;
    const wanted = usable ? stated : base;
    let copies = this.taken.get(wanted) ?? 1;
    let id = wanted;

    while (this.taken.has(id)) {
      copies += 1;
      id = `${wanted}-${copies}`;
    }

    this.taken.set(id, 1).set(wanted, copies);

    return id;
  }
}
