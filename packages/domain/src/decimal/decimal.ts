// Points and prices are numbers rounded to hundredths. Arithmetic on them runs on integer
// hundredths, so results compare with `===` and are never negative zero.

function roundHalfAwayFromZero(value: number): number {
  const magnitude = Math.round(Math.abs(value));
  return value < 0 && magnitude !== 0 ? -magnitude : magnitude;
}

export function toHundredths(value: number): number {
  return roundHalfAwayFromZero(value * 100);
}

export function fromHundredths(hundredths: number): number {
  return roundHalfAwayFromZero(hundredths) / 100;
}

export function roundDecimal(value: number): number {
  return toHundredths(value) / 100;
}

export function sumDecimals(values: readonly number[]): number {
  return fromHundredths(values.reduce((total, value) => total + toHundredths(value), 0));
}

export function subtractDecimals(minuend: number, subtrahend: number): number {
  return fromHundredths(toHundredths(minuend) - toHundredths(subtrahend));
}

export function multiplyDecimal(value: number, factor: number): number {
  return fromHundredths(toHundredths(value) * factor);
}

export function divideDecimal(value: number, divisor: number): number {
  return fromHundredths(toHundredths(value) / divisor);
}
