/** Every item of a list, and every cursor on the way. */
export async function walk(member, path, limit = 2) {
  const [items, cursors] = [[], []];
  do {
    const after = cursors.length > 0 ? `&cursor=${cursors.at(-1)}` : '';
    const page = await member.get(`${path}${path.includes('?') ? '&' : '?'}limit=${limit}${after}`);
    items.push(...page.items);
    cursors.push(page.next);
  } while (cursors.at(-1));
  return { items, cursors };
}

export const readAll = async (member, path, limit = 100) => (await walk(member, path, limit)).items;

export const idsOf = ({ items }) => items.map(({ id }) => id);

export const idsIn = async (...list) => (await readAll(...list)).map(({ id }) => id);

export const statusOf = async (member, path) => (await member.try.get(path)).status;
