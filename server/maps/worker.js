// A worker thread on one map's database. Each export is a task.
import Database from 'better-sqlite3';
import { workerData as map } from 'piscina';
import { openSearch } from './addresses/search.js';
import { tileCutter } from './tiles/reader.js';

const db = new Database(map.files.database, { readonly: true });
// Indexing the streets takes a while, and the thread that cuts tiles has no need of it.
let search;

export const tile = tileCutter(db);
export const suggest = ({ text, near }) => (search ??= openSearch(db, map)).suggest(text, near);
export const findHouse = (text) => (search ??= openSearch(db, map)).findHouse(text);
