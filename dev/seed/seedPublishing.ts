export async function seedPublishing(): Promise<void> {}
