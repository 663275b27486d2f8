type Gradient = readonly [string, string];

const GREEN_GRADIENT: Gradient = ['#3fae7a', '#0d5c48'];

const GRADIENTS: Gradient[] = [
  GREEN_GRADIENT,
  ['#4aa3c7', '#24488f'],
  ['#9a7be0', '#4d3499'],
  ['#e0789c', '#8c2f63'],
  ['#ee8f5b', '#ad3b36'],
  ['#d2a23e', '#94561c'],
  ['#47b0ad', '#1b5c73'],
  ['#7f93b8', '#39456b'],
];

/** Returns the same gradient for the same `name`. */
export function getPlaceholderGradient(name: string): Gradient {
  let codeUnitSum = 0;
  for (let index = 0; index < name.length; index++) codeUnitSum += name.charCodeAt(index);
  return GRADIENTS[codeUnitSum % GRADIENTS.length] ?? GREEN_GRADIENT;
}
