import { type Context, use } from "react";

/** Reads a context that has no default value. `providerName` appears in the error. */
export function useRequiredContext<Value>(
  context: Context<Value | null>,
  providerName: string,
): Value {
  const value = use(context);
  if (value === null) throw new Error(`The component must be rendered inside ${providerName}`);
  return value;
}
