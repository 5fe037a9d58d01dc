// A real SQLite for Jest and Node: its WebAssembly build, in memory.
let loading;

function loadSqlite() {
  // Jest's own `require` cannot load an ES module that uses import.meta; Node's can.
  const nodeRequire = process
    .getBuiltinModule('node:module')
    .createRequire(`${process.cwd()}/`);
  return (loading ??= nodeRequire('@sqlite.org/sqlite-wasm').default());
}

/** By name. They outlive `close`, as files would. */
const databases = new Map();

export async function runOn(name: string, statement: string, params = []) {
  const sqlite = await loadSqlite();
  if (!databases.has(name)) databases.set(name, new sqlite.oo1.DB(':memory:'));
  return databases
    .get(name)
    .selectObjects(statement, params.length ? params : undefined);
}

/** Puts a database file's bytes under a name. */
export async function install(name: string, bytes: Uint8Array) {
  const { capi, oo1, wasm } = await loadSqlite();
  const database = new oo1.DB(':memory:');
  const pointer = wasm.alloc(bytes.length);
  wasm.heap8u().set(bytes, pointer);
  database.checkRc(
    capi.sqlite3_deserialize(
      database,
      'main',
      pointer,
      bytes.length,
      bytes.length,
      capi.SQLITE_DESERIALIZE_FREEONCLOSE | capi.SQLITE_DESERIALIZE_RESIZEABLE,
    ),
  );
  databases.set(name, database);
}

export function destroy(name: string) {
  databases.get(name)?.close();
  databases.delete(name);
}

export function connectInMemory(name: string) {
  return {
    run: (statement, params) => runOn(name, statement, params),
    close: async () => {},
    destroy: async () => destroy(name),
  };
}

export async function bytesOf(name: string): Promise<Uint8Array> {
  return (await loadSqlite()).capi.sqlite3_js_db_export(databases.get(name));
}
