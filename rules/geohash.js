const ALPHABET = '0123456789bcdefghjkmnpqrstuvwxyz';
const BITS_PER_CHARACTER = 5;

/** About 5 km across. Nothing finer leaves the device. */
const CELL_LENGTH = 5;

// A geohash names a cell of a grid. Its bits alternate between column and row, starting with the column.
function gridOf(length) {
  const bits = length * BITS_PER_CHARACTER;
  return { columns: 2 ** Math.ceil(bits / 2), rows: 2 ** Math.floor(bits / 2) };
}

function nameCell(column, row, length) {
  const { columns, rows } = gridOf(length);
  // The leading 1 keeps the zeros after it.
  const axes = [columns + column, rows + row].map((position) => position.toString(2).slice(1));
  const bits = Array.from({ length: length * BITS_PER_CHARACTER }, (_, index) => axes[index % 2][index >> 1]);
  return bits.join('').replace(/.{5}/g, (five) => ALPHABET[parseInt(five, 2)]);
}

function locateCell(geohash) {
  const bits = [...geohash.replace(/./g, (letter) => ALPHABET.indexOf(letter).toString(2).padStart(5, '0'))];
  return [0, 1].map((axis) => parseInt(bits.filter((_, index) => index % 2 === axis).join(''), 2));
}

export function geohashOf({ lat, lng }) {
  const { columns, rows } = gridOf(CELL_LENGTH);
  const column = Math.floor(((lng + 180) / 360) * columns) % columns;
  const row = Math.min(Math.floor(((lat + 90) / 180) * rows), rows - 1);
  return nameCell(column, row, CELL_LENGTH);
}

/** A cell and the rings around it. They carry on over the date line and stop at the poles. */
export function cellsAround(geohash, rings) {
  const { columns, rows } = gridOf(geohash.length);
  const [column, row] = locateCell(geohash);
  const steps = Array.from({ length: 2 * rings + 1 }, (_, index) => index - rings);
  return steps
    .filter((north) => row + north >= 0 && row + north < rows)
    .flatMap((north) =>
      steps.map((east) => nameCell((column + east + columns) % columns, row + north, geohash.length)),
    );
}
