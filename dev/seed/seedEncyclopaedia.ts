export async function seedEncyclopaedia(): Promise<void> {}
