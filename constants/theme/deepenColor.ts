/** Moves a pastel `#RRGGBB` colour `factor` times as far from white, keeping its hue. */
export function deepenColor(hexColor: string, factor: number): string {
  const channels = [1, 3, 5].map((offset) => {
    const distanceFromWhite = 255 - parseInt(hexColor.slice(offset, offset + 2), 16);
    return Math.max(0, Math.round(255 - distanceFromWhite * factor));
  });
  return `rgb(${channels.join(', ')})`;
}
