import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

/** Resolves to the rows of every table, the job queue's included, by qualified table name. */
export async function readAllTables({ database }) {
  const { rows: tables } = await database.$client.query(`
    SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables
    WHERE schemaname NOT IN ('pg_catalog', 'information_schema')`);
  const rowsByTable = {};
  for (const { name } of tables)
    rowsByTable[name] = (await database.$client.query(`SELECT * FROM ${name}`)).rows;
  return rowsByTable;
}

/** A `bytea` value appears as its bytes. The hexadecimal form of pg_dump would hide plaintext. */
export async function dumpDatabase(server) {
  return Object.values(await readAllTables(server))
    .flat()
    .flatMap(row => Object.values(row))
    .map(value => (Buffer.isBuffer(value) ? value.toString('latin1') : JSON.stringify(value)))
    .join('\n');
}

/** Resolves to the name and the bytes of every stored file. */
export async function dumpFileDirectory({ fileDirectory }) {
  const names = await readdir(fileDirectory);
  const contents = await Promise.all(
    names.map(name => readFile(path.join(fileDirectory, name), 'latin1')),
  );
  return [...names, ...contents].join('\n');
}

/** Returns the names of the markers in `text`. Six digits inside an id or a number are no match. */
export function findMarkers(text, markers) {
  return Object.keys(markers).filter(name =>
    /^\d+$/.test(markers[name])
      ? new RegExp(`\\b${markers[name]}\\b`).test(text)
      : text.includes(markers[name]),
  );
}
