// Owner: notifications
export async function startMailServer(): Promise<{ close: () => Promise<void> }> {
  return { close: async () => {} };
}
