const DEEPENING_FACTOR = 2.6;

/** Moves a pastel `#RRGGBB` colour away from white, keeping its hue. */
export function deepenColor(hexColor: string): string {
  const channels = [1, 3, 5].map((offset) => {
    const distanceFromWhite = 255 - parseInt(hexColor.slice(offset, offset + 2), 16);
    return Math.max(0, Math.round(255 - distanceFromWhite * DEEPENING_FACTOR));
  });
  return `rgb(${channels.join(', ')})`;
}
