/** Two decimals: about a kilometre, which shows an area and not an address. */
export function roundCoordinate(degrees: number): number {
  return Math.round(degrees * 100) / 100;
}
