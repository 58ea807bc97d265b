import { screen } from '@testing-library/react-native';
import { processColor } from 'react-native';
import { listAncestorStyles } from './screenQueries';

/** Excludes icons, which are private-use characters of a font. */
const READABLE_TEXT = /[\p{L}\p{N}]/u;

/** Returns the red, green and blue of `color` painted over `backdrop`. */
function blendColor(backdrop: number[], color: string, opacity: number) {
  const argb = processColor(color);
  if (typeof argb !== 'number') throw new Error(`Cannot parse the color "${color}"`);
  const alpha = ((argb >>> 24) / 255) * opacity;
  return [16, 8, 0].map(
    (shift, index) => ((argb >>> shift) & 255) * alpha + backdrop[index] * (1 - alpha),
  );
}

/** Relative luminance as defined by WCAG 2. */
function getLuminance(channels: number[]) {
  const [red, green, blue] = channels
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(element, textColor?: string) {
  const styles = listAncestorStyles(element);
  let background = [255, 255, 255];
  let opacity = 1;
  for (const style of styles) {
    // A native fade-in keeps its starting opacity of 0 in Jest, and is measured at its end.
    opacity *= style.opacity || 1;
    background = blendColor(background, style.backgroundColor ?? 'transparent', opacity);
  }
  const color = textColor ?? styles.findLast((style) => style.color)?.color ?? 'black';
  const luminances = [background, blendColor(background, color, opacity)].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

/** WCAG exempts disabled controls. A busy control is measured, since its label reports progress. */
function isInDisabledControl(element) {
  if (!element) return false;
  const state = element.props.accessibilityState;
  return (state?.disabled && !state.busy) || isInDisabledControl(element.parent);
}

/** Measures each mounted text, field and placeholder against the views behind it. */
export function measureTextContrast() {
  const texts = screen
    .getAllByText(READABLE_TEXT, { includeHiddenElements: true })
    .filter((element) => !isInDisabledControl(element))
    .map((element) => ({ text: String(element.props.children), ratio: getContrastRatio(element) }));
  const fields = screen.root.findAllByType('TextInput').flatMap((field) =>
    [undefined, field.props.placeholderTextColor].map((color) => ({
      text: field.props.accessibilityLabel,
      ratio: getContrastRatio(field, color),
    })),
  );
  return [...texts, ...fields];
}
