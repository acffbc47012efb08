/**
 * A spreadsheet runs a cell that starts with one of these signs. One that expects semicolons or tabs
 * starts a new cell in the middle of ours, quoted or not, so those places are guarded too.
 */
const cellStart = '(^|[;\\t\\r\\n])';
const beforeSign = `(?=['" ]*[=+\\-@＝＋－＠])`;

const unguarded = new RegExp(cellStart + beforeSign, 'g');
const guarded = new RegExp(`${cellStart}'${beforeSign}`, 'g');

export const guardFormulas = (cell: string) => cell.replace(unguarded, "$1'");

/** Gives back exactly what was guarded. */
export const unguardFormulas = (cell: string) => cell.replace(guarded, '$1');
