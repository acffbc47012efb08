/**
 * A spreadsheet runs a cell that starts with one of these signs. One that expects semicolons or tabs
 * starts a new cell in the middle of ours, quoted or not, so those places are guarded too.
 */
const cellStart = '(^|[;\\t\\r\\n])';
const beforeSign = `(?=['" ]*[=+\\-@＝＋－＠])`;

const unguarded = new RegExp(cellStart + beforeSign, 'g');
const guarded = new RegExp(`${cellStart}'${beforeSign}`, 'g');

/** Both look first, because nearly every cell stays as it is and `replace` is slow to find that. */
export const guardFormulas = (cell: string) =>
  cell.search(unguarded) < 0 ? cell : cell.replace(unguarded, "$1'");

/** Gives back exactly what was guarded. */
export const unguardFormulas = (cell: string) =>
  cell.includes("'") ? cell.replace(guarded, '$1') : cell;
