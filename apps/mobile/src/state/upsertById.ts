/** Replaces the element of `items` that has the id of `item`, or appends `item`. */
export function upsertById<Item extends { id: string }>(items: Item[], item: Item): void {
  const index = items.findIndex(({ id }) => id === item.id);
  if (index === -1) items.push(item);
  else items[index] = item;
}
