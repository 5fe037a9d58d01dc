import { phone } from '../phone';

export const setItem = jest.fn(
  async (key, value) => void phone.secrets.set(key, value),
);
export const getItem = async key =>
  phone.secrets.has(key) ? { key, value: phone.secrets.get(key) } : null;
export const deleteItem = async key => phone.secrets.delete(key);
