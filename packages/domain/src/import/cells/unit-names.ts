import { byName } from '@ironcue/domain/import/cells/text';
import type { DistanceUnit, Units } from '@ironcue/domain/units';

export const WEIGHT_UNITS = byName<Units>({
  kg: 'kg, kgs, kilo, kilos, kilogram, kilograms, kilogramm, кг',
  lb: 'lb, lbs, pound, pounds, libras, livres'
});

export const DISTANCE_UNITS = byName<DistanceUnit | 'ft'>({
  m: 'm, meter, meters, metre, metres, metros, metri, м',
  km: 'km, kms, kilometer, kilometers, kilometre, kilometres, км',
  ft: 'ft, foot, feet',
  yd: 'yd, yds, yard, yards',
  mi: 'mi, mile, miles, meilen, millas'
});
