export const idsOf = ({ items }) => items.map(({ id }) => id);

/** Every item of a list, and every cursor on the way, two at a time. */
export async function walk(member, path) {
  const [items, cursors] = [[], []];
  do {
    const after = cursors.length > 0 ? `&cursor=${cursors.at(-1)}` : '';
    const page = await member.get(`${path}${path.includes('?') ? '&' : '?'}limit=2${after}`);
    items.push(...page.items);
    cursors.push(page.next);
  } while (cursors.at(-1));
  return { items, cursors };
}
