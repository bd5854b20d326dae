export function moveItem<Item>(
  items: readonly Item[],
  fromIndex: number,
  toIndex: number,
): Item[] {
  const result = [...items];
  result.splice(toIndex, 0, ...result.splice(fromIndex, 1));
  return result;
}

/** Returns the index that a row takes when it is dragged `offset` points from `fromIndex`. */
export function getDropIndex(
  rowHeights: readonly number[],
  fromIndex: number,
  offset: number,
): number {
  const step = Math.sign(offset);
  let remainingDistance = Math.abs(offset);
  let index = fromIndex;
  let nextHeight = rowHeights[index + step];
  while (nextHeight !== undefined && remainingDistance > nextHeight / 2) {
    remainingDistance -= nextHeight;
    index += step;
    nextHeight = rowHeights[index + step];
  }
  return index;
}
