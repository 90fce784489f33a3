/** What a schema makes of the input: its value, or the code of its first refusal. */
export function read(schema, input) {
  const { success, data, error } = schema.safeParse(input);
  return success ? data : error.issues[0].message;
}
