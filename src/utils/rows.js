/** Immutable operations on arrays of rows that have an `id`. */

export const findRow = (rows, id) => rows.find(row => row.id === id);

export const removeRow = (rows, id) => rows.filter(row => row.id !== id);

export const updateRow = (rows, id, fields) =>
  rows.map(row => (row.id === id ? { ...row, ...fields } : row));

export const upsertRow = (rows, row) =>
  findRow(rows, row.id) ? updateRow(rows, row.id, row) : [...rows, row];
