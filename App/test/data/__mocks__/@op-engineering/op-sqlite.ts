// Jest applies this by itself, in place of the native library.
import { destroy, runOn } from '../../sqlite';

export const open = ({ name }) => ({
  execute: async (statement, params) => ({
    rows: await runOn(name, statement, params),
  }),
  close: () => {},
  delete: () => destroy(name),
});

export class Storage {
  items = new Map();
  getItem = async key => this.items.get(key);
  setItem = async (key, value) => void this.items.set(key, value);
  removeItem = async key => void this.items.delete(key);
}
