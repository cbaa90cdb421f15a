import type { Rect } from '../../engines/ocr/geometry';

/** Parts the items wherever a straight cut passes between them. */
function cut<Item extends Rect>(items: Item[], start: 'left' | 'top', end: 'right' | 'bottom'): Item[][] {
  const groups: Item[][] = [];
  let reached = -Infinity;
  for (const item of items.toSorted((a, b) => a[start] - b[start])) {
    if (item[start] >= reached) groups.push([]);
    groups[groups.length - 1].push(item);
    reached = Math.max(reached, item[end]);
  }
  return groups;
}

const columnsOf = <Item extends Rect>(items: Item[]): Item[][] => cut(items, 'left', 'right');

/** Bands across the page. Those that the same gutter runs through stay together, so that columns are read whole. */
function sectionsOf<Item extends Rect>(items: Item[]): Item[][] {
  const sections: Item[][] = [];
  for (const band of cut(items, 'top', 'bottom')) {
    const section = sections.at(-1) ?? [];
    const columns = columnsOf([...section, ...band]).length;
    const addsNoColumn = columns <= Math.max(columnsOf(section).length, columnsOf(band).length);
    if (section.length && columns > 1 && addsNoColumn) section.push(...band);
    else sections.push(band);
  }
  return sections;
}

/** Top to bottom, and each column to its end before the next. */
export function inReadingOrder<Item extends Rect>(items: Item[]): Item[] {
  for (const split of [sectionsOf, columnsOf]) {
    const parts = split(items);
    if (parts.length > 1) return parts.flatMap(inReadingOrder);
  }
  // No straight cut is left. Taking out the topmost may open one.
  const [first, ...rest] = items.toSorted((a, b) => a.top - b.top);
  return first ? [first, ...inReadingOrder(rest)] : [];
}
