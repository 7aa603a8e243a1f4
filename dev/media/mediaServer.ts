// Owner: library
export async function startMediaServer(): Promise<{ close: () => Promise<void> }> {
  return { close: async () => {} };
}
