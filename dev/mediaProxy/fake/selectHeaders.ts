/** `names` are lowercase, and match the names of `headers` in any letter case. */
export function selectHeaders(
  headers: Record<string, string | string[] | undefined>,
  names: string[],
): Record<string, string> {
  return Object.fromEntries(
    Object.entries(headers)
      .filter(([name]) => names.includes(name.toLowerCase()))
      .map(([name, value]) => [name, String(value)]),
  );
}
