import type { Equipment } from '@ironcue/domain/records/exercise';

export const UNITS = ['kg', 'lb'] as const;

export type Units = (typeof UNITS)[number];

const LB_PER_KG = 2.20462;

export function roundTo(value: number, decimals: number): number {
  const scale = 10 ** decimals;

  return Math.round(value * scale) / scale;
}

/** Unrounded, so that the weight reads back as typed. */
export function toKg(value: number, units: Units): number {
  return units === 'kg' ? value : value / LB_PER_KG;
}

/** For showing only: never store the result. */
export function fromKg(kg: number, units: Units, decimals?: number): number {
  const value = units === 'kg' ? kg : kg * LB_PER_KG;
  // The smallest plates make eighths, which need a third decimal.
  const inEighths = Number.isInteger(roundTo(value * 8, 6));

  return roundTo(value, decimals ?? (inEighths ? 3 : 2));
}

// "1,500" may mean 1500. Someone who means 1.5 can type "1,5".
const MAYBE_THOUSANDS = /^[1-9]\d{0,2},\d\d0$/;

/**
 * Reads a typed number, with a decimal point or comma. Blank is null. Anything
 * else is NaN, which the schemas refuse, so "6o" is never cut to 6.
 */
export function readNumber(typed: string): number | null {
  const trimmed = typed.trim();

  if (trimmed === '') {
    return null;
  }

  return /^-?(\d+[.,]?\d*|[.,]\d+)$/.test(trimmed) &&
    !MAYBE_THOUSANDS.test(trimmed)
    ? Number(trimmed.replace(',', '.'))
    : NaN;
}

const METRES_IN = { m: 1, km: 1000, yd: 0.9144, mi: 1609.344 };

export type DistanceUnit = keyof typeof METRES_IN;

/** Cardio goes far; carries and sleds do not. */
export function distanceUnitOf(
  equipment: Equipment,
  units: Units
): DistanceUnit {
  if (equipment === 'cardio') {
    return units === 'kg' ? 'km' : 'mi';
  }

  return units === 'kg' ? 'm' : 'yd';
}

export function toMetres(value: number, unit: DistanceUnit): number {
  return value * METRES_IN[unit];
}

export function fromMetres(metres: number, unit: DistanceUnit): number {
  return roundTo(metres / METRES_IN[unit], 3);
}
