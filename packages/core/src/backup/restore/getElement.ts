/** For an index that `parseBackup` has checked. */
export function getElement<Element>(elements: readonly Element[], index: number): Element {
  const element = elements[index];
  if (element === undefined)
    throw new RangeError(`index must be below ${elements.length}, received ${index}`);
  return element;
}
