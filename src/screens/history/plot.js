/** Maps the interval `[min, max]` onto `[start, end]`, to 0.1 points. A single value is centred. */
export function createScale([min, max], [start, end]) {
  return (value) => {
    const fraction = min === max ? 0.5 : (value - min) / (max - min);
    return Math.round((start + fraction * (end - start)) * 10) / 10;
  };
}

/** Returns the SVG path through `positions`, each `{ x, y }`. */
export function toLinePath(positions) {
  return `M${positions.map(({ x, y }) => `${x} ${y}`).join('L')}`;
}
