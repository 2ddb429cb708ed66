export async function seedShows(): Promise<void> {}
