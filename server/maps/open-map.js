// For worker threads: keeps a map's database open between tasks, and changes over when a task names another map.
import Database from 'better-sqlite3';

/** `prepare(db, map)` runs once for each map, and returns the function that does a task. */
export function withOpenMap(prepare) {
  let open;
  return ({ map, ...task }) => {
    if (open?.file !== map.database) {
      const db = new Database(map.database, { readonly: true });
      const run = prepare(db, map);
      open?.db.close();
      open = { file: map.database, db, run };
    }
    return open.run(task);
  };
}
