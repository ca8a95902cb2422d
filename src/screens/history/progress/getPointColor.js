/** A point without a readiness `light` takes the colour of the line. */
export function getPointColor(light, { colors, tones }) {
  return light ? tones[light].fill : colors.actionText;
}
