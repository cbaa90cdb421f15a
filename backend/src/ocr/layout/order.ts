import {
  boundsAround,
  centreOf,
  heightOf,
  sharedHeight,
  sharedWidth,
  widthOf,
  type Rect,
} from '../../engines/ocr/geometry';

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

/** Whether a band is more of the same columns, and not a title or a footnote to them all. */
function sharesColumns(section: Rect[], band: Rect[]): boolean {
  const [own, others, together] = [band, section, [...section, ...band]].map(
    (items) => columnsOf(items).length,
  );
  const [whole, part] = [section, band].map(boundsAround);
  // Where two columns' rows are out of step, each band holds only one of them.
  if (others === 1)
    return (
      own === 1 &&
      together === 2 &&
      sharedHeight(whole, part) > -0.7 * Math.min(heightOf(whole), heightOf(part))
    );
  if (together < 2 || together > Math.max(own, others)) return false;
  const isCentred = Math.abs(centreOf(whole)[0] - centreOf(part)[0]) < 0.1 * widthOf(whole);
  const isInColumn = columnsOf(section).some(
    (column) => sharedWidth(boundsAround(column), part) > 0.85 * widthOf(part),
  );
  return own > 1 || isInColumn || !isCentred;
}

/** Bands across the page. Those that the same gutter runs through stay together, so that columns are read whole. */
function sectionsOf<Item extends Rect>(items: Item[]): Item[][] {
  const gather = (bands: Item[][]): Item[][] => {
    const sections: Item[][] = [];
    for (const band of bands) {
      const section = sections.at(-1);
      if (section && sharesColumns(section, band)) section.push(...band);
      else sections.push(band);
    }
    return sections;
  };
  // Downwards and then upwards, since one column may start higher than the other.
  return gather(gather(cut(items, 'top', 'bottom')).reverse()).reverse();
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
