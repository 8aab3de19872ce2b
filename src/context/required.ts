import { use, type Context } from 'react';

export function useRequired<Value>(context: Context<Value>): NonNullable<Value> {
  const value = use(context);
  if (!value) throw new Error('A context was read outside its provider.');
  return value;
}
